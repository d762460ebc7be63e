import { namePrice, type Plan } from '@league/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Card, Icon, Row, Text } from '../../ui';

const INCLUDED = [
  'Unlimited leagues and ladders',
  'Unlimited members, who pay nothing',
  'All six sports',
  'Singles and doubles',
];

export function PlanCard({ plan, showsPrice }: { plan: Plan; showsPrice: boolean }): ReactNode {
  return (
    <Card>
      <Text variant="label" colour="accent">
        {plan.name}
      </Text>
      {showsPrice && (
        <Text variant="display" figures>
          {namePrice(plan.pricePence)}
          <Text colour="muted" style={{ letterSpacing: 0 }}>
            {' '}
            a {plan.interval}
          </Text>
        </Text>
      )}
      {INCLUDED.map((benefit) => (
        <Row key={benefit}>
          <Icon glyph={Check} colour="accent" />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Card>
  );
}
