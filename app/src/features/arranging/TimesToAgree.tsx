import type { Match } from '@league/contract';
import type { ReactNode } from 'react';
import { Card, Row, Section, SportMark, Stack, Text } from '../../ui';
import { AnswerButtons } from './AnswerButtons';
import { useTimeNamer } from './useTimeNamer';

/** The proposals that are waiting for the viewer's answer. */
export function TimesToAgree({ fixtures }: { fixtures: Match[] }): ReactNode {
  const nameTime = useTimeNamer();
  const waiting = fixtures.flatMap(({ arrangement, ...match }) =>
    arrangement?.proposal?.canAccept ? [{ ...match, ...arrangement.proposal }] : [],
  );
  if (waiting.length === 0) return null;

  return (
    <Section title="Can you play?">
      {waiting.map(({ id, competition, scheduledAt, proposerName, times }) => (
        <Card key={id}>
          <Row>
            <SportMark sport={competition.sport} />
            <Stack gap="none" fill>
              <Text variant="strong">{proposerName} proposes</Text>
              <Text variant="small" colour="muted">
                {competition.name}
                {scheduledAt ? `\nInstead of ${nameTime(scheduledAt)}` : ''}
              </Text>
            </Stack>
          </Row>
          <AnswerButtons id={id} times={times} />
        </Card>
      ))}
    </Section>
  );
}
