import type { SportRecord } from '@league/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../ui';

export function Totals({ sports }: { sports: SportRecord[] }): ReactNode {
  const played = sports.reduce((sum, sport) => sum + sport.played, 0);
  const won = sports.reduce((sum, sport) => sum + sport.won, 0);
  const drawn = sports.reduce((sum, sport) => sum + sport.drawn, 0);
  const figures = {
    Played: played,
    Won: won,
    ...(drawn > 0 && { Drawn: drawn }),
    Lost: played - won - drawn,
  };

  return (
    <Row wrap role="list" aria-label="Totals">
      {Object.entries(figures).map(([label, figure]) => (
        <Stack
          key={label}
          accessible
          role="listitem"
          aria-label={`${label} ${figure}`}
          gap="none"
          style={styles.total}
        >
          <Text variant="display" colour={label === 'Won' ? 'accent' : 'text'} figures>
            {figure}
          </Text>
          <Text variant="small" colour="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, minWidth: 48, alignItems: 'center' } });
