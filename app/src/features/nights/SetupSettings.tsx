import type { NightSettings } from '@league/contract';
import Settings from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { ChoiceField, count, dotted, ListRow, optionsFrom, RowGroup } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { sportOptions } from '../clubs/sportOptions';
import { NightFields } from './NightFields';
import { describeNight } from './wording';

const FORMATS = { doublesRotating: 'Doubles', singles: 'Singles' };

interface Props {
  form: UseFormReturn<NightSettings>;
  /** They fold to one line, unless one of them has a fault. */
  isFolded: boolean;
  onUnfold: () => void;
}

export function SetupSettings({ form, isFolded, onUnfold }: Props): ReactNode {
  const { sports } = useClub();
  const { control } = form;
  const { errors } = useFormState({ control });

  if (isFolded && Object.keys(errors).length === 0) {
    const night = form.getValues();
    return (
      <RowGroup>
        <ListRow
          glyph={Settings}
          title={night.name}
          detail={dotted(describeNight(night), FORMATS[night.format], count(night.courts, 'court'))}
          onPress={onUnfold}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <NightFields control={control} />
      {sports.length > 1 && (
        <ChoiceField control={control} name="sport" label="Sport" options={sportOptions(sports)} />
      )}
      <ChoiceField control={control} name="format" label="Format" options={optionsFrom(FORMATS)} />
    </>
  );
}
