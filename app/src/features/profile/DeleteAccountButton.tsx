import { api, type Account } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { Button, ConfirmSheet, showToast } from '../../ui';
import { usePhotoQueue } from '../photos/queue/usePhotoQueue';
import { useLastWrite } from '../sessions/useLastWrite';
import { useDeletionErrand } from './deletionErrand';

export function DeleteAccountButton({ account }: { account: Account }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const resultQueue = useResultQueue((queue) => queue);
  const photoQueue = usePhotoQueue();
  const deletion = useLastWrite(api.deleteAccount, async () => {
    showToast('Your account has been deleted');
    useDeletionErrand.setState({ step: 'deleted' });
    // No account is left that could send them.
    await Promise.all([
      ...resultQueue.unsent.map(resultQueue.remove),
      ...resultQueue.refused.map(resultQueue.remove),
      ...photoQueue.photos.map(photoQueue.remove),
    ]);
  });

  return (
    <>
      <Button
        kind="danger"
        label="Delete account"
        disabled={account.memberships.some(({ departure }) => departure === 'handOver')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Delete your account?"
          detail={`The account for ${account.user.email} can't be brought back.`}
          action={{ label: 'Delete for good', busy: deletion.isPending, onPress: deletion.mutate }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
