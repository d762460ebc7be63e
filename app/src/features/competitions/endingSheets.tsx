import { api, type Competition } from '@league/contract';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { ConfirmSheet, showToast, useGoBack } from '../../ui';

interface Props {
  competition: Competition;
  onClose: () => void;
}

export function FinishCompetitionSheet({ competition: { id, name }, onClose }: Props): ReactNode {
  const finish = useWrite(api.setCompetitionStatus, onClose);
  return (
    <ConfirmSheet
      title={`Finish ${name}?`}
      detail="Matches played after today won't count, and unplayed ones earn nothing. You can reopen it later."
      action={{
        kind: 'primary',
        label: 'Finish it',
        busy: finish.isPending,
        onPress: () => finish.mutate({ id, body: { status: 'finished' } }),
      }}
      onClose={onClose}
    />
  );
}

export function DeleteCompetitionSheet({ competition: { id, name }, onClose }: Props): ReactNode {
  const goBack = useGoBack();
  const remove = useWrite(api.deleteCompetition, () => showToast(`${name} was deleted`));
  return (
    <ConfirmSheet
      title={`Delete ${name}?`}
      detail="Its list of players and any fixtures go with it. This can't be undone."
      action={{
        label: 'Delete it',
        onPress() {
          // Leave first, so that this screen doesn't ask for what has gone.
          goBack();
          remove.mutate({ id });
        },
      }}
      onClose={onClose}
    />
  );
}
