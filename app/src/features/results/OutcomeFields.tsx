import { addDays, type Day, type Outcome } from '@league/rules';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chips, ChoiceField, DayPicker, Field, nameFullDay, optionsFrom } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { addressSide, sidesInOrder, type Meeting } from '../matches/sides';
import type { ScoreForm } from './useScoreForm';

export const OUTCOME_LABELS: Record<Outcome, string> = {
  played: 'Played out',
  retired: 'Retirement',
  walkover: 'Walkover',
};

export function OutcomeFields({
  meeting,
  form: { control, outcome },
}: {
  meeting: Meeting;
  form: ScoreForm;
}): ReactNode {
  return (
    <>
      <ChoiceField
        control={control}
        name="outcome"
        label="How it ended"
        options={optionsFrom(OUTCOME_LABELS)}
      />
      {outcome !== 'played' && (
        <ChoiceField
          control={control}
          name="concededBy"
          label={outcome === 'retired' ? 'Who retired?' : "Who couldn't play?"}
          hint={
            outcome === 'retired'
              ? 'Type in the score as it stood, even part-way through.'
              : undefined
          }
          options={sidesInOrder(meeting).map((value) => ({
            value,
            label: addressSide(meeting, value),
          }))}
        />
      )}
      <DayPlayed control={control} endDate={meeting.competition.endDate} />
    </>
  );
}

function DayPlayed({
  control,
  endDate,
}: Pick<ScoreForm, 'control'> & { endDate: Day | null }): ReactNode {
  const today = useToday();
  const yesterday = addDays(today, -1);
  const { value, onChange } = useController({ control, name: 'playedOn' }).field;
  const [isEarlier, setEarlier] = useState(value !== today && value !== yesterday);
  const days = [
    { value: today, label: 'Today' },
    { value: yesterday, label: 'Yesterday' },
    { value: null, label: 'Earlier' },
  ];

  // It warns and doesn't block, since an admin may have moved the end since the phone last heard.
  const tooLate =
    endDate && value && value > endDate
      ? `The competition ended on ${nameFullDay(endDate)}. A later match won't count`
      : undefined;

  return (
    <Field label="Day played" error={tooLate}>
      <Chips
        label="Day played"
        options={days}
        value={isEarlier ? null : value}
        onChange={(day) => {
          setEarlier(day === null);
          onChange(day ?? addDays(today, -2));
        }}
      />
      {isEarlier && (
        <DayPicker label="Date played" value={value} onChange={onChange} latest={today} />
      )}
    </Field>
  );
}
