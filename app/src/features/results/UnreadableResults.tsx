import { useState, type ReactNode } from 'react';
import { useResultQueue } from '../../offline/useResultQueue';
import { Button, Card, ConfirmSheet, count, Notice, showFailure } from '../../ui';

/** Queued results that are damaged, or that a later release stored. */
export function UnreadableResults(): ReactNode {
  const { unreadable, removeUnreadable } = useResultQueue((queue) => queue);
  const [isAsking, setAsking] = useState(false);
  if (unreadable === 0) return null;

  const results = count(unreadable, 'saved result');
  function discard(): void {
    setAsking(false);
    removeUnreadable().catch(showFailure);
  }

  return (
    <Card>
      <Notice
        title={`This version can't read ${results}`}
        detail="Update the app, or enter the score again."
      />
      <Button
        compact
        kind="secondary"
        label={`Discard ${results}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={`Discard ${results}?`}
          detail="Nothing will be sent, so enter any missing score again."
          action={{ label: 'Discard', onPress: discard }}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
