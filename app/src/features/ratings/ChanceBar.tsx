import type { Match } from '@league/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, Row, space, Stack, Text, useTheme } from '../../ui';
import { addressSide, sidesInOrder } from '../matches/sides';

export function ChanceBar({ match, chanceOfA }: { match: Match; chanceOfA: number }): ReactNode {
  const { accent, outline } = useTheme();
  const sides = sidesInOrder(match).map((side, index) => ({
    side,
    name: addressSide(match, side),
    chance: side === 'A' ? chanceOfA : 100 - chanceOfA,
    isFirst: index === 0,
  }));
  const label = sides.map(({ name, chance }) => `${name} ${chance}%`).join(', ');

  return (
    <Stack gap="sm" accessible role="img" aria-label={label}>
      <Row style={styles.sides}>
        {sides.map(({ side, name, chance, isFirst }) => (
          <Stack key={side} gap="none" style={styles.side}>
            <Text
              variant="title"
              colour={isFirst ? 'accent' : 'text'}
              figures
              style={!isFirst && styles.far}
            >
              {chance}%
            </Text>
            <Text variant="small" colour="muted" style={!isFirst && styles.far}>
              {name}
            </Text>
          </Stack>
        ))}
      </Row>
      <Row gap="xs">
        {sides.map(({ side, chance, isFirst }) => (
          <View
            key={side}
            style={[styles.share, { flex: chance, backgroundColor: isFirst ? accent : outline }]}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'flex-start' },
  side: { flexGrow: 1, flexShrink: 1, minWidth: '30%' },
  far: { textAlign: 'right' },
  share: { height: space.sm, borderRadius: radius.round },
});
