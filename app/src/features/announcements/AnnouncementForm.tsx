import { announcementDraft, type AnnouncementDraft, type Club } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm } from '../../api';
import { DiscardGuard, leadsTo, Screen, SubmitButton, TextField, useGoBack } from '../../ui';
import { AudienceField } from './AudienceField';

interface Props {
  heading: string;
  submitLabel: string;
  club: Club;
  draft: AnnouncementDraft;
  onSubmit: (draft: AnnouncementDraft) => Promise<void>;
}

export function AnnouncementForm({
  heading,
  submitLabel,
  club,
  draft,
  onSubmit,
}: Props): ReactNode {
  const goBack = useGoBack();
  const form = useCheckedForm(announcementDraft, draft, async (values) => {
    await onSubmit(values);
    goBack();
  });

  return (
    <Screen
      title={heading}
      subtitle={club.name}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <AudienceField club={club} control={form.control} />
      <TextField control={form.control} name="title" label="Title" {...leadsTo(form, 'body')} />
      <TextField control={form.control} name="body" label="Message" multiline />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
