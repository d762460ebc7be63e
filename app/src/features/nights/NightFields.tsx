import { COURTS, POINTS_TOTAL, type NightChanges } from '@league/contract';
import type { Pairing } from '@league/rules';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField, optionsFrom, Row, Stack, StepperField, TextField } from '../../ui';
import { PAIRING_LABELS } from './wording';

const PAIRING_HINTS: Record<Pairing, string> = {
  americano: 'Everyone mixes, with someone new each round.',
  mexicano: 'The table sets each round, so matches get closer.',
};

/** The settings that can still change once the night is under way. */
export function NightFields<Values extends NightChanges>(props: {
  control: Control<Values>;
}): ReactNode {
  // The library's types can't see that a larger form has these fields too.
  const control = props.control as unknown as Control<NightChanges>;
  return (
    <>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="pairing"
        label="Pairing"
        hint={PAIRING_HINTS[useWatch({ control, name: 'pairing' })]}
        options={optionsFrom(PAIRING_LABELS)}
      />
      <Row gap="lg" style={{ alignItems: 'flex-start' }}>
        <Stack fill>
          <StepperField control={control} name="courts" label="Courts" {...COURTS} />
        </Stack>
        <Stack fill>
          <StepperField
            control={control}
            name="pointsTotal"
            label="Points a match"
            {...POINTS_TOTAL}
          />
        </Stack>
      </Row>
    </>
  );
}
