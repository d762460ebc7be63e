import { api, memberDetails, type Member } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { leadsTo, Sheet, showToast, SubmitButton, Text, TextField } from '../../ui';
import { useClub } from '../clubs/currentClub';

interface Props {
  /** Left out when adding someone. */
  member?: Member;
  onClose: () => void;
}

/** Adds or edits someone who has no account. */
export function MemberDetailsSheet({ member, onClose }: Props): ReactNode {
  const send = useSend();
  const club = useClub();
  const details = { name: member?.name ?? '', email: member?.email ?? '' };
  const form = useCheckedForm(memberDetails, details, async (body) => {
    if (member) await send(api.editMember, { id: member.id, body });
    else await send(api.addMember, { id: club.id, body });
    showToast(member ? 'Details saved' : `${body.name} was added`);
    onClose();
  });
  // The phone would offer the admin's own name and address.
  const field = { control: form.control, autoComplete: 'off', autoCorrect: false } as const;

  return (
    <Sheet
      title={member ? 'Edit details' : 'Add a player'}
      isUnsaved={form.isUnsaved}
      onClose={onClose}
    >
      {!member && (
        <Text colour="muted">
          They need no account: an opponent or an admin enters their scores.
        </Text>
      )}
      <TextField
        {...field}
        name="name"
        label="Name"
        autoCapitalize="words"
        {...leadsTo(form, 'email')}
      />
      <TextField
        {...field}
        name="email"
        label="Email"
        hint="Optional, to recognise them if they join. Only admins see it."
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={member ? 'Save' : 'Add player'} />
    </Sheet>
  );
}
