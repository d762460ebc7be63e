import type { Night } from '@league/contract';
import type { Pairing } from '@league/rules';
import type { ReactNode } from 'react';
import { Facts } from '../../ui';

const DRAWS: Record<Pairing, string> = {
  americano: 'Each round mixes you with the players you have met least.',
  mexicano: 'Each round puts you on court with the players nearest to you in the table.',
};

export function NightRules({ night: { pairing, pointsTotal } }: { night: Night }): ReactNode {
  return (
    <Facts
      title="Rules"
      facts={[
        `${DRAWS[pairing]} Rests are shared evenly.`,
        `A match is ${pointsTotal} points in all, and you keep the points that your side wins.`,
        'A score counts at once. The organiser can correct it.',
      ]}
    />
  );
}
