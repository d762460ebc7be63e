import type { Sponsor } from '@league/contract';
import type { ReactNode } from 'react';
import { ChoiceField, DiscardGuard, Screen, SubmitButton, TextField } from '../../ui';
import { DeleteSponsorButton } from './DeleteSponsorButton';
import { LogoField } from './LogoField';
import { useSponsorForm } from './useSponsorForm';

const SHOWING = [
  { value: true, label: 'Active' },
  { value: false, label: 'Not shown' },
];

export function SponsorForm({ sponsor }: { sponsor?: Sponsor }): ReactNode {
  const form = useSponsorForm(sponsor);
  const { control } = form;

  return (
    <Screen
      title={sponsor ? 'Edit sponsor' : 'New sponsor'}
      action={sponsor && <DeleteSponsorButton sponsor={sponsor} />}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <LogoField control={control} />
      <TextField
        control={control}
        name="link"
        label="Link"
        hint="Optional. A tap on the sponsor opens it."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {sponsor && <ChoiceField control={control} name="active" label="Status" options={SHOWING} />}
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
