import { SPORTS } from '@league/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Row, Screen, SportMark, Stack, Text } from '../../ui';
import { HeldInviteNotice } from '../invites/HeldInviteNotice';
import { CourtPicture } from './CourtPicture';

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <HeldInviteNotice />
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" kind="secondary" onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      <CourtPicture />
      <Stack gap="sm">
        <Text variant="display" role="heading">
          Racket League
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
