import type { Competition } from '@league/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { dotted, Icon, IconButton, isCramped, Row, Sheet, Text, Touchable } from '../../ui';
import { BoxChoice } from './BoxChoice';

interface Props {
  competition: Competition;
  box: number;
  onChange: (box: number) => void;
}

export function BoxPicker({ competition: { boxCount, myPlace }, box, onChange }: Props): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const name = dotted(`Box ${box} of ${boxCount}`, box === myPlace?.box && 'Your box');
  const isBrief = isCramped();

  function jumpTo(chosen: number): void {
    setChoosing(false);
    onChange(chosen);
  }

  return (
    <Row gap="xs">
      <IconButton
        label="Box above"
        glyph={ChevronLeft}
        disabled={box <= 1}
        onPress={() => onChange(box - 1)}
      />
      <Touchable
        label={`${name}. Go to a box`}
        onPress={() => setChoosing(true)}
        style={{ flex: 1 }}
      >
        <Row gap="xs" style={{ justifyContent: 'center' }}>
          <Text variant="strong" centred aria-live="polite">
            {isBrief ? `Box ${box}` : name}
          </Text>
          {!isBrief && <Icon glyph={ChevronDown} colour="accent" />}
        </Row>
      </Touchable>
      <IconButton
        label="Box below"
        glyph={ChevronRight}
        disabled={box >= boxCount}
        onPress={() => onChange(box + 1)}
      />
      {isChoosing && (
        <Sheet title="Go to a box" onClose={() => setChoosing(false)}>
          <BoxChoice boxCount={boxCount} box={box} onChoose={jumpTo} />
        </Sheet>
      )}
    </Row>
  );
}
