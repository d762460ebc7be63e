import type { Verdict } from '@league/rules';
import type { ReactNode } from 'react';
import { Badge, Row, type BadgeProps } from '../../ui';

const BADGES: Record<Verdict, BadgeProps> = {
  won: { label: 'W', tone: 'good' },
  drawn: { label: 'D', tone: 'neutral' },
  lost: { label: 'L', tone: 'danger' },
};

export function RecentForm({ verdicts }: { verdicts: Verdict[] }): ReactNode {
  return (
    <Row gap="xs" accessible role="img" aria-label={`Oldest first: ${verdicts.join(', ')}`}>
      {verdicts.map((verdict, index) => (
        <Badge key={index} {...BADGES[verdict]} />
      ))}
    </Row>
  );
}
