import type { Membership } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Notice, Stack } from '../../ui';

/** The clubs that can't simply carry on without this person. */
export function ClubsAffected({ memberships }: { memberships: Membership[] }): ReactNode {
  const navigation = useNavigation();
  return memberships.map(({ id, club, departure }) => {
    if (departure === 'leave') return null;
    return departure === 'close' ? (
      <Notice
        key={id}
        tone="warning"
        title={`${club.name} will be closed`}
        detail="You are its only member, so its competitions and results are deleted too."
      />
    ) : (
      <Stack key={id} gap="sm">
        <Notice
          tone="warning"
          title={`You are the only admin of ${club.name}`}
          detail="Hand the club over before you delete your account."
        />
        <Button
          kind="secondary"
          label="Choose the next admin"
          spokenLabel={`Choose the next admin of ${club.name}`}
          onPress={() => navigation.navigate('HandOver', { clubId: club.id })}
        />
      </Stack>
    );
  });
}
