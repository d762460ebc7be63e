import { importedDraft, type ImportedDraft, type ImportLayout } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm } from '../../api';
import { ChoiceField, Sheet, SubmitButton, Text, TextField } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { sportOptions } from '../clubs/sportOptions';
import { TYPE_LABELS } from '../competitions/labels';

interface Props {
  layout: ImportLayout;
  onSubmit: (draft: ImportedDraft) => Promise<void>;
  onClose: () => void;
}

export function DraftSheet({ layout, onSubmit, onClose }: Props): ReactNode {
  const { sports } = useClub();
  const name = TYPE_LABELS[layout];
  const form = useCheckedForm(importedDraft, { name, sport: sports[0] }, onSubmit);

  return (
    <Sheet title={`Your ${name.toLowerCase()}`} onClose={onClose}>
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      {sports.length > 1 && (
        <ChoiceField
          control={form.control}
          name="sport"
          label="Sport"
          options={sportOptions(sports)}
        />
      )}
      <Text variant="small" colour="muted">
        It starts as a draft that only admins see. Set its dates and scoring there, with Edit.
      </Text>
      <SubmitButton form={form} label="Import and create draft" />
    </Sheet>
  );
}
