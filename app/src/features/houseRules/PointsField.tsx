import type { CompetitionSettings } from '@league/contract';
import { awardFor, scoringRules, usualPoints, type Award, type ScoreFormat } from '@league/rules';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Button, Field, Input, readFigure } from '../../ui';
import { PointsGrid, type PointsCell } from './PointsGrid';

interface Props {
  form: UseFormReturn<CompetitionSettings>;
  format: ScoreFormat;
  hasResults?: boolean;
}

export function PointsField({ form: { control, setValue }, format, hasResults }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'pointsTable' });
  const table = field.value ?? usualPoints(format);

  function change({ dropped, taker }: PointsCell, points: number): void {
    const edit = (award: Award, row: number | null): Award =>
      row === dropped ? { ...award, [taker]: points } : award;
    // The table is for matches of this length, whichever sport is chosen afterwards.
    setValue('bestOf', scoringRules(format).bestOf);
    field.onChange({ played: table.played.map(edit), walkover: edit(table.walkover, null) });
  }

  function renderCell(cell: PointsCell): ReactNode {
    const award = awardFor(table, cell.dropped);
    const points = award[cell.taker];
    return (
      <Input
        label={cell.label}
        value={Number.isNaN(points) ? '' : String(points)}
        onChangeText={(text) => change(cell, readFigure(text) ?? NaN)}
        invalid={fieldState.invalid && !(award.winner >= award.loser)}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        style={{ textAlign: 'center' }}
      />
    );
  }

  return (
    <Field
      label="Points"
      hint={hasResults ? 'Changing these recounts the matches already played.' : undefined}
      error={
        fieldState.invalid
          ? 'Fill in every box, and give the loser no more than the winner'
          : undefined
      }
    >
      <PointsGrid format={format} renderCell={renderCell} />
      {field.value && (
        <Button
          compact
          kind="plain"
          label="Use the usual points"
          onPress={() => field.onChange(null)}
        />
      )}
    </Field>
  );
}
