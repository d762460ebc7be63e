import type { Move } from '@league/rules';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../ui';

export const MOVE_MARKS = {
  up: { label: 'Promotion place', glyph: ArrowUp, colour: 'accent' },
  down: { label: 'Relegation place', glyph: ArrowDown, colour: 'warning' },
} as const;

export function MoveMark({ move }: { move: Move }): ReactNode {
  const { label, glyph, colour } = MOVE_MARKS[move];
  return (
    <Row gap="xs">
      <Icon glyph={glyph} colour={colour} size={14} />
      <Text variant="small" colour={colour} fill>
        {label}
      </Text>
    </Row>
  );
}

/** For where there is no room for the words. */
export function MoveArrow({ move }: { move: Move }): ReactNode {
  const { label, glyph, colour } = MOVE_MARKS[move];
  return (
    <Row accessible role="img" aria-label={label}>
      <Icon glyph={glyph} colour={colour} size={18} />
    </Row>
  );
}
