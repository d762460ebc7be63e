import type { ReactNode } from 'react';
import { Card, Section } from './Card';
import { Text } from './Text';

export interface FactsProps {
  title: string;
  facts: readonly string[];
}

export function Facts({ title, facts }: FactsProps): ReactNode {
  return (
    <Section title={title}>
      <Card>
        {facts.map((fact) => (
          <Text key={fact} selectable>
            {fact}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
