import { api, nameSide, type Competition, type Entrant } from '@league/contract';
import type { ReactNode } from 'react';
import { useSend, useWrite } from '../../api';
import { Button, Sheet } from '../../ui';
import { PositionForm } from '../competitions/PositionForm';
import { SitOutButton } from '../periods/SitOutButton';

interface Props {
  competition: Competition;
  entrant: Entrant;
  onClose: () => void;
}

export function SeedSheet({ competition, entrant, onClose }: Props): ReactNode {
  const send = useSend();
  const remove = useWrite(api.withdrawEntrant, onClose);
  const { id, members } = entrant;

  return (
    <Sheet title={nameSide(members)} onClose={onClose}>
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
