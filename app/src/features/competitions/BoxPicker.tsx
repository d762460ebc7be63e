import type { Competition } from '@league/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { dotted, IconButton, Row, Text } from '../../ui';

interface Props {
  competition: Competition;
  box: number;
  onChange: (box: number) => void;
}

export function BoxPicker({ competition: { boxCount, myPlace }, box, onChange }: Props): ReactNode {
  return (
    <Row>
      <IconButton
        label="Box above"
        glyph={ChevronLeft}
        disabled={box <= 1}
        onPress={() => onChange(box - 1)}
      />
      <Text variant="strong" centred fill aria-live="polite">
        {dotted(`Box ${box} of ${boxCount}`, box === myPlace?.box && 'Your box')}
      </Text>
      <IconButton
        label="Box below"
        glyph={ChevronRight}
        disabled={box >= boxCount}
        onPress={() => onChange(box + 1)}
      />
    </Row>
  );
}
