import { api, type PlayerProfile } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, ConfirmSheet } from '../../ui';
import { useMembership } from '../clubs/currentClub';

/** On a guest's page, since they are in no list of members. */
export function RemoveGuestButton({ player }: { player: PlayerProfile }): ReactNode {
  const { role } = useMembership();
  const [isAsking, setAsking] = useState(false);
  const remove = useWrite(api.removeMember);
  const { id, name, standing } = player;
  if (role !== 'admin' || standing !== 'guest') return null;

  return (
    <>
      <Button compact kind="plain" label="Remove guest" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={`Remove ${name}?`}
          detail="They won't be offered for club nights any more. Their results stay."
          action={{ label: 'Remove', busy: remove.isPending, onPress: () => remove.mutate({ id }) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
