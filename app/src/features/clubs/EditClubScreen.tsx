import { api, clubDetails } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { DiscardGuard, Screen, SubmitButton, TextField, useGoBack } from '../../ui';
import { ClubFields } from './ClubFields';
import { useDraftClub } from './currentClub';

export function EditClubScreen(): ReactNode {
  const { id, name, sports, timeZone } = useDraftClub();
  const send = useSend();
  const goBack = useGoBack();
  const form = useCheckedForm(clubDetails, { name, sports, timeZone }, async (body) => {
    await send(api.editClub, { id, body });
    goBack();
  });

  return (
    <Screen title="Club details" footer={<SubmitButton form={form} label="Save" />}>
      <ClubFields control={form.control} />
      <TextField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Deadlines fall at midnight here."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
