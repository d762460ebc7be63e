import { api, type Night, type NightRound } from '@league/contract';
import Armchair from 'lucide-react-native/icons/armchair';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api';
import { IconButton, isCramped, Loaded, Notice, Row, Text } from '../../ui';
import { CourtCard } from './CourtCard';

/** The latest round, and the way back through those before it. */
export function RoundsTab({ night }: { night: Night }): ReactNode {
  const latest = night.round.number;
  const [number, setNumber] = useState(latest);
  return (
    <>
      <Row gap="none">
        <IconButton
          label="Earlier round"
          glyph={ChevronLeft}
          disabled={number === 1}
          onPress={() => setNumber(number - 1)}
        />
        <Text variant={isCramped() ? 'strong' : 'title'} role="heading" aria-level={2} centred fill>
          Round {number}
        </Text>
        <IconButton
          label="Later round"
          glyph={ChevronRight}
          disabled={number === latest}
          onPress={() => setNumber(number + 1)}
        />
      </Row>
      {number === latest ? (
        <Courts round={night.round} total={night.pointsTotal} />
      ) : (
        <EarlierRound night={night} number={number} />
      )}
    </>
  );
}

function EarlierRound({ night, number }: { night: Night; number: number }): ReactNode {
  return (
    <Loaded read={useRead(api.getRound, { id: night.id, query: { round: number } })}>
      {(round) => <Courts round={round} total={night.pointsTotal} />}
    </Loaded>
  );
}

function Courts({ round, total }: { round: NightRound; total: number }): ReactNode {
  const resting = round.resting.map(({ name }) => name).join(', ');
  return (
    <>
      {resting ? <Notice glyph={Armchair} title={`Resting: ${resting}`} /> : null}
      {round.matches.map((match, index) => (
        <CourtCard key={match.id} match={match} court={index + 1} total={total} />
      ))}
    </>
  );
}
