import { INVALID_INVITE } from '@league/contract';
import { SPORTS } from '@league/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, isCramped, Notice, Row, Screen, SportMark, Stack, Text } from '../../ui';
import { useHeldInvite } from '../invites/heldInvite';
import { useInvitation } from '../invites/useInvitation';
import { CourtPicture } from './CourtPicture';

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const clubName = useInvitation(useHeldInvite().code).data?.clubName;
  return (
    <Screen
      footer={
        <>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" kind="secondary" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      {isCramped() ? <Stack fill /> : <CourtPicture />}
      {clubName === null && (
        <Notice tone="warning" title={INVALID_INVITE} detail="Ask your club for a new invite." />
      )}
      <Stack gap="sm">
        <Text variant="display" role="heading">
          {clubName ? `Join ${clubName}` : 'Racket League'}
        </Text>
        <Text colour="muted">
          Your club's boxes, ladders and fixtures. Enter a score in seconds, even with no signal.
        </Text>
      </Stack>
      <Row wrap gap="sm">
        {SPORTS.map((sport) => (
          <SportMark key={sport} sport={sport} />
        ))}
      </Row>
    </Screen>
  );
}
