import { api, type Member } from '@league/contract';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { ConfirmSheet, count } from '../../ui';
import { useClub } from '../clubs/currentClub';

interface Props {
  applicants: Member[];
  onDeclined: () => void;
  onClose: () => void;
}

export function DeclineSheet({ applicants, onDeclined, onClose }: Props): ReactNode {
  const club = useClub();
  const write = useWrite(api.decideApplicants, () => {
    onDeclined();
    onClose();
  });
  const [first, second] = applicants;
  const memberIds = applicants.map(({ id }) => id);

  return (
    <ConfirmSheet
      title={`Decline ${first && !second ? first.name : count(applicants.length, 'request')}?`}
      detail="They are told, and can ask again with an invite."
      action={{
        label: 'Decline',
        busy: write.isPending,
        onPress: () => write.mutate({ id: club.id, body: { memberIds, decision: 'decline' } }),
      }}
      onClose={onClose}
    />
  );
}
