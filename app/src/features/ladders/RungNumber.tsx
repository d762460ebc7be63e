import type { Rung } from '@league/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../ui';

/** A rung's number, with any recent move under it. */
export function RungNumber({ rung: { rung, movement } }: { rung: Rung }): ReactNode {
  const colour = movement > 0 ? 'accent' : 'muted';
  return (
    <Stack gap="none" style={styles.column}>
      <Text variant="heading" figures>
        {rung}
      </Text>
      {movement !== 0 && (
        <Row gap="none">
          <Icon glyph={movement > 0 ? ArrowUp : ArrowDown} colour={colour} size={14} />
          <Text variant="label" colour={colour} figures>
            {Math.abs(movement)}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 24, alignItems: 'center' },
});
