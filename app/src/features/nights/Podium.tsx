import { nameSide, type Night } from '@league/contract';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, ordinal, radius, Row, shareText, space } from '../../ui';
import { Stack, Text, useTheme } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { nameAverage, podiumMessage, podiumOf } from './wording';

/** From left to right. */
const STEPS = [
  { rank: 2, minHeight: 84 },
  { rank: 1, minHeight: 112 },
  { rank: 3, minHeight: 64 },
];

export function Podium({ night }: { night: Night }): ReactNode {
  const theme = useTheme();
  const club = useClub();
  const podium = podiumOf(night);
  if (podium.length === 0) return <Text colour="muted">This night ended with no scores.</Text>;

  return (
    <Card gap="lg">
      <Row role="list" aria-label="Podium" gap="xs" style={styles.steps}>
        {STEPS.map(({ rank, minHeight }) => {
          const level = podium.filter((row) => row.rank === rank);
          const people = level.flatMap(({ members }) => members);
          if (!level[0]) return null;
          const average = nameAverage(level[0]);
          const ink = rank === 1 ? 'onAccent' : 'accent';
          const backgroundColor = rank === 1 ? theme.accent : theme.accentSoft;
          return (
            <Stack
              key={rank}
              accessible
              role="listitem"
              aria-label={`${ordinal(rank)}, ${nameSide(people)}, ${average} points a match`}
              gap="sm"
              fill
            >
              <Row wrap gap="none" style={styles.faces}>
                {people.map((person) => (
                  <Avatar key={person.id} person={person} size={rank === 1 ? 56 : 40} />
                ))}
              </Row>
              <Text variant="label" centred>
                {nameSide(people)}
              </Text>
              <Stack gap="none" style={[styles.step, { minHeight, backgroundColor }]}>
                <Text variant="title" colour={ink} centred>
                  {ordinal(rank)}
                </Text>
                <Text variant="small" colour={ink} figures centred>
                  {average} avg
                </Text>
              </Stack>
            </Stack>
          );
        })}
      </Row>
      <Button
        kind="secondary"
        glyph={Share}
        label="Share the podium"
        onPress={() => shareText(podiumMessage(night, club.name))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-end' },
  faces: { justifyContent: 'center' },
  step: { padding: space.xs, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
});
