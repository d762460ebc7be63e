import { BOX_SIZE, mayHaveReturnLeg } from '@league/contract';
import type { CompetitionSettings, Format, LeagueType } from '@league/contract';
import { usualScoring } from '@league/rules';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ChoiceField, DateField, Notice, optionsFrom, TextField } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { sportOptions } from '../clubs/sportOptions';
import { HouseRuleFields } from '../houseRules/HouseRuleFields';
import { FORMAT_LABELS, isScoredByPar, scoringOptions, TYPE_LABELS } from './labels';

const TYPE_HINTS: Record<LeagueType, string> = {
  box: 'Small groups by standard. Everyone plays everyone in their box.',
  ladder: 'Players challenge those just above them to climb.',
  fixtures: 'One table. Everyone plays everyone, round by round.',
};

const FORMAT_HINTS: Partial<Record<Format, string>> = {
  doublesFixed: 'Doubles with the same partner throughout. The pair earns the points.',
  doublesRotating:
    'Doubles with a new partner each round, and no challenges. Each player earns their own points.',
};

const BOX_SIZES = Array.from({ length: BOX_SIZE.max - BOX_SIZE.min + 1 }, (_, index) => ({
  value: BOX_SIZE.min + index,
  label: String(BOX_SIZE.min + index),
}));

const MEETINGS = [
  { value: false, label: 'Once' },
  { value: true, label: 'With a return leg' },
];

interface Props {
  form: UseFormReturn<CompetitionSettings>;
  hasResults?: boolean;
}

export function CompetitionFields({ form, hasResults }: Props): ReactNode {
  const { control } = form;
  const [type, format] = useWatch({ control, name: ['type', 'format'] });

  return (
    <>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      {hasResults ? (
        <Notice title="Results are in, so type, sport, format and scoring are fixed" />
      ) : (
        <KindFields form={form} />
      )}
      {type === 'box' && (
        <ChoiceField
          control={control}
          name="boxSize"
          label="Box size"
          hint="The most in one box."
          options={BOX_SIZES}
        />
      )}
      {mayHaveReturnLeg({ type, format }) && (
        <ChoiceField control={control} name="returnLeg" label="Everyone meets" options={MEETINGS} />
      )}
      <DateField control={control} name="startDate" label="Start date" />
      <DateField
        control={control}
        name="endDate"
        label="End date"
        hint="Optional. Players are reminded before it, and later matches don't count."
        optional
      />
      <HouseRuleFields form={form} hasResults={hasResults} />
    </>
  );
}

/** What the first result fixes. */
function KindFields({ form: { control, setValue } }: Pick<Props, 'form'>): ReactNode {
  const { sports } = useClub();
  const [type, sport, format] = useWatch({ control, name: ['type', 'sport', 'format'] });

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        hint={TYPE_HINTS[type]}
        options={optionsFrom(TYPE_LABELS)}
      />
      {sports.some((other) => other !== sport) && (
        <ChoiceField
          control={control}
          name="sport"
          label="Sport"
          options={sportOptions([...sports, sport])}
          onChosen={(chosen) => setValue('scoring', usualScoring(chosen), { shouldValidate: true })}
        />
      )}
      <ChoiceField
        control={control}
        name="format"
        label="Format"
        hint={FORMAT_HINTS[format]}
        options={optionsFrom(FORMAT_LABELS)}
      />
      {isScoredByPar(sport) && (
        <ChoiceField
          control={control}
          name="scoring"
          label="Scoring"
          options={scoringOptions(sport)}
        />
      )}
    </>
  );
}
