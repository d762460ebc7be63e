import type { ClubDetails } from '@league/contract';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { MultiChoiceField, TextField } from '../../ui';
import { sportOptions } from './sportOptions';

export function ClubFields({ control }: { control: Control<ClubDetails> }): ReactNode {
  return (
    <>
      <TextField control={control} name="name" label="Club name" autoCapitalize="words" />
      <MultiChoiceField
        control={control}
        name="sports"
        label="Sports"
        hint="Choose all that you play."
        options={sportOptions()}
      />
    </>
  );
}
