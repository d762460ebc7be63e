import { api, nameSide, type Competition, type Rung } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useSend } from '../../api';
import { Button, Sheet } from '../../ui';
import { PositionForm } from '../competitions/PositionForm';

export function MoveRungButton({ from, ladder }: { from: Rung; ladder: Competition }): ReactNode {
  const send = useSend();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        compact
        kind="secondary"
        label="Move to another rung"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Sheet title={`Move ${nameSide(from.members)}`} onClose={() => setAsking(false)}>
          <PositionForm
            label="New rung"
            hint={`Now ${from.rung} of ${ladder.entrantCount}. Everyone between moves by one.`}
            last={ladder.entrantCount}
            submitLabel="Move to this rung"
            onSubmit={async (rung) => {
              await send(api.moveToRung, { id: from.id, body: { rung } });
              setAsking(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
