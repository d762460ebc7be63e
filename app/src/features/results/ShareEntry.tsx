import type { Match } from '@league/contract';
import type { ReactNode } from 'react';
import { Screen, useGoBack } from '../../ui';
import { sidesInOrder } from '../matches/sides';
import { askForPoints, SharePad } from './SharePad';

export function ShareEntry({ match, total }: { match: Match; total: number }): ReactNode {
  const [side] = sidesInOrder(match);
  return (
    <Screen title={askForPoints(match, side)} subtitle={match.competition.name} steady>
      <SharePad match={match} total={total} side={side} onDone={useGoBack()} />
    </Screen>
  );
}
