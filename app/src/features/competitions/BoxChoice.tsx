import type { ReactNode } from 'react';
import { Chips } from '../../ui';
import { PositionForm } from './PositionForm';

/** Past this many, typing the number is quicker than finding it. */
const MOST_CHIPS = 24;

interface Props {
  boxCount: number;
  box: number;
  onChoose: (box: number) => void;
}

export function BoxChoice({ boxCount, box, onChoose }: Props): ReactNode {
  if (boxCount > MOST_CHIPS) {
    return (
      <PositionForm
        label="Box number"
        hint={`From 1 to ${boxCount}.`}
        last={boxCount}
        submitLabel="Choose this box"
        onSubmit={onChoose}
      />
    );
  }
  const boxes = Array.from({ length: boxCount }, (_, index) => ({
    value: index + 1,
    label: `Box ${index + 1}`,
  }));
  return <Chips label="Box" options={boxes} value={box} onChange={onChoose} />;
}
