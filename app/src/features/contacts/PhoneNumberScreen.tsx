import { api, CONTACT_WAYS, type SharedNumber } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm, useRead, useSend, useWrite } from '../../api';
import { Button, DiscardGuard, Loaded, MultiChoiceField, Screen, showToast } from '../../ui';
import { SubmitButton, Text, TextField, useGoBack } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { WAYS } from './ways';

const WAY_OPTIONS = CONTACT_WAYS.map((value) => {
  const { label, glyph } = WAYS[value];
  return { value, label, glyph };
});

export function PhoneNumberScreen(): ReactNode {
  const club = useClub();
  const read = useRead(api.getMyNumber, { id: club.id });
  return (
    <Screen title="Phone number" subtitle={club.name}>
      <Text colour="muted">
        Only your partners and opponents in this club see it, and only until your match with them is
        settled.
      </Text>
      <Loaded read={read}>
        {({ shared }) => <NumberForm key={shared?.number} shared={shared} />}
      </Loaded>
    </Screen>
  );
}

function NumberForm({ shared }: { shared: SharedNumber | null }): ReactNode {
  const { id } = useClub();
  const send = useSend();
  const goBack = useGoBack();
  const form = useCheckedForm(
    api.shareNumber.body,
    shared ?? { number: '', ways: [...CONTACT_WAYS] },
    async (body) => {
      const { number } = await send(api.shareNumber, { id, body });
      showToast(`Sharing ${number}`);
      goBack();
    },
  );
  const stop = useWrite(api.stopSharingNumber, () => showToast('Number deleted'));

  return (
    <>
      <TextField
        control={form.control}
        name="number"
        label="Your number"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      <MultiChoiceField
        control={form.control}
        name="ways"
        label="Reach me by"
        options={WAY_OPTIONS}
      />
      <SubmitButton form={form} label={shared ? 'Save' : 'Share number'} />
      {shared && (
        <Button
          kind="danger"
          label="Stop sharing"
          busy={stop.isPending}
          onPress={() => stop.mutate({ id })}
        />
      )}
      <DiscardGuard when={form.isUnsaved} />
    </>
  );
}
