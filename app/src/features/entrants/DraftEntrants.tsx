import { api, nameSide, type Competition, type Entrant } from '@league/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { IconButton, ListRow, Notice, Row, Text } from '../../ui';
import { ProposalHeader } from '../periods/ProposalHeader';
import { describePlacing } from '../periods/wording';
import { SeedByRatingButton } from '../ratings/SeedByRatingButton';
import { EntrantList } from './EntrantList';
import { SeedSheet } from './SeedSheet';

/** A draft's seeding, laid out as the boxes that it would make. */
export function DraftEntrants({ competition }: { competition: Competition }): ReactNode {
  const [chosen, setChosen] = useState<Entrant | null>(null);
  const reseed = useWrite(api.seedEntrant);

  function renderRow(entrant: Entrant): ReactNode {
    const { id, seed, members } = entrant;
    const name = nameSide(members);
    return (
      <ListRow
        leading={
          <Text colour="muted" figures>
            {seed}
          </Text>
        }
        title={name}
        detail={describePlacing(entrant)}
        onPress={() => setChosen(entrant)}
        actions={
          <Row gap="none">
            <IconButton
              label={`Move ${name} up`}
              glyph={ArrowUp}
              disabled={seed === 1}
              onPress={() => reseed.mutate({ id, body: { seed: seed - 1 } })}
            />
            <IconButton
              label={`Move ${name} down`}
              glyph={ArrowDown}
              disabled={seed === competition.entrantCount}
              onPress={() => reseed.mutate({ id, body: { seed: seed + 1 } })}
            />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <EntrantList
        competition={competition}
        header={
          competition.period > 1 ? (
            <ProposalHeader competition={competition} />
          ) : (
            competition.entrantCount > 0 && (
              <>
                <Notice
                  title="Draft: only admins can see this"
                  detail="Put the strongest at the top. Tap a name to move it further, or to remove it."
                />
                <SeedByRatingButton competition={competition} />
              </>
            )
          )
        }
        renderRow={renderRow}
      />
      {chosen && (
        <SeedSheet competition={competition} entrant={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}
