import { api, nameSide, type Competition, type Entrant } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, ConfirmSheet, ListRow, Loaded, Row, Screen } from '../../ui';
import { useCompetition } from '../competitions/useCompetition';
import { EntrantList } from './EntrantList';
import { MoveBoxSheet } from './MoveBoxSheet';

type Action = 'Move' | 'Withdraw';

/** Who is in a competition that is under way. */
export function EntrantsScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useCompetition(route.params.id);
  return (
    <Screen title="Players" subtitle={read.data?.name} fixed>
      <Loaded read={read}>{(competition) => <Entrants competition={competition} />}</Loaded>
    </Screen>
  );
}

function Entrants({ competition }: { competition: Competition }): ReactNode {
  const [chosen, setChosen] = useState<{ action: Action; entrant: Entrant } | null>(null);
  const close = (): void => setChosen(null);
  const withdraw = useWrite(api.withdrawEntrant, close);
  const actions: Action[] = competition.type === 'box' ? ['Move', 'Withdraw'] : ['Withdraw'];

  function renderRow(entrant: Entrant): ReactNode {
    const name = nameSide(entrant.members);
    const buttons = actions.map((action) => (
      <Button
        key={action}
        compact
        kind="plain"
        label={action}
        spokenLabel={`${action} ${name}`}
        onPress={() => setChosen({ action, entrant })}
      />
    ));
    return <ListRow title={name} actions={<Row gap="none">{buttons}</Row>} />;
  }

  return (
    <>
      <EntrantList competition={competition} renderRow={renderRow} />
      {chosen?.action === 'Move' && (
        <MoveBoxSheet competition={competition} entrant={chosen.entrant} onClose={close} />
      )}
      {chosen?.action === 'Withdraw' && (
        <ConfirmSheet
          title={`Withdraw ${nameSide(chosen.entrant.members)}?`}
          detail="Their unplayed matches are cancelled. Played ones stay in History, and still count."
          action={{
            label: 'Withdraw',
            busy: withdraw.isPending,
            onPress: () => withdraw.mutate({ id: chosen.entrant.id }),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
