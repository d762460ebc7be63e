import { api, clubDetails } from '@league/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCheckedForm, useSend } from '../../api';
import { Button, DiscardGuard, Screen, SubmitButton, TextField, useGoBack } from '../../ui';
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
  const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const isElsewhere = useWatch({ control: form.control, name: 'timeZone' }) !== ownZone;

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
      {isElsewhere && (
        <Button
          compact
          kind="secondary"
          label="Use the time zone that I am in"
          onPress={() =>
            form.setValue('timeZone', ownZone, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
