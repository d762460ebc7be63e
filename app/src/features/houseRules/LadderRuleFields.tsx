import type { CompetitionSettings } from '@league/contract';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { ChoiceField, count } from '../../ui';

const REACHES = [1, 2, 3, 4, 5, 10].map((value) => ({ value, label: count(value, 'rung') }));
const DAYS = [7, 10, 14, 21, 28].map((value) => ({ value, label: count(value, 'day') }));
const WAITS = [
  { value: 0, label: 'None' },
  { value: 3, label: '3 days' },
  { value: 7, label: '1 week' },
  { value: 14, label: '2 weeks' },
  { value: 28, label: '4 weeks' },
];

export function LadderRuleFields({
  control,
}: {
  control: Control<CompetitionSettings>;
}): ReactNode {
  return (
    <>
      <ChoiceField control={control} name="reach" label="Challenge up to" options={REACHES} />
      <ChoiceField
        control={control}
        name="daysToPlay"
        label="Time to play"
        hint="Then the challenger may claim a walkover. Open challenges keep their dates."
        options={DAYS}
      />
      <ChoiceField
        control={control}
        name="rematchDays"
        label="Wait before a rematch"
        options={WAITS}
      />
    </>
  );
}
