import type { Plan } from '@league/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Card, Icon, Row, Text } from '../../ui';

const INCLUDED = [
  'Unlimited leagues and ladders',
  'Unlimited members, who pay nothing',
  'All six sports',
  'Singles and doubles',
];

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const price = (plan.pricePence / 100).toLocaleString('en-GB', {
    style: 'currency',
    currency: plan.currency,
  });
  return (
    <Card>
      <Text variant="label" colour="accent">
        {plan.name}
      </Text>
      <Text variant="display" figures>
        {price}
        <Text colour="muted" style={{ letterSpacing: 0 }}>
          {' '}
          a {plan.interval}
        </Text>
      </Text>
      {INCLUDED.map((benefit) => (
        <Row key={benefit}>
          <Icon glyph={Check} colour="accent" />
          <Text>{benefit}</Text>
        </Row>
      ))}
    </Card>
  );
}
