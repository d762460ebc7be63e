import { api, nameSide, type Competition, type Entrant } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useSend, useWrite } from '../../api';
import { Button, Sheet } from '../../ui';
import { PositionForm } from '../competitions/PositionForm';
import { SitOutButton } from '../periods/SitOutButton';
import { MoveBoxSheet } from './MoveBoxSheet';

interface Props {
  competition: Competition;
  entrant: Entrant;
  onClose: () => void;
}

export function SeedSheet({ competition, entrant, onClose }: Props): ReactNode {
  const send = useSend();
  const remove = useWrite(api.withdrawEntrant, onClose);
  const { id, members } = entrant;
  const [isMoving, setMoving] = useState(false);
  if (isMoving)
    return <MoveBoxSheet competition={competition} entrant={entrant} onClose={onClose} />;

  return (
    <Sheet title={nameSide(members)} onClose={onClose}>
      {competition.type === 'box' && competition.boxCount > 1 && (
        <Button kind="secondary" label="Move to another box" onPress={() => setMoving(true)} />
      )}
      <PositionForm
        label="New position"
        hint={`Now ${entrant.seed} of ${competition.entrantCount}. Everyone between moves by one.`}
        last={competition.entrantCount}
        submitLabel="Move to this position"
        onSubmit={async (seed) => {
          await send(api.seedEntrant, { id, body: { seed } });
          onClose();
        }}
      />
      {competition.type === 'box' && competition.period > 1 && (
        <SitOutButton id={id} onDone={onClose} />
      )}
      <Button
        kind="danger"
        label="Remove from competition"
        busy={remove.isPending}
        onPress={() => remove.mutate({ id })}
      />
    </Sheet>
  );
}
