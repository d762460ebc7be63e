import { importedDraft, type ImportedDraft, type ImportLayout } from '@league/contract';
import { addDays } from '@league/rules';
import type { ReactNode } from 'react';
import { useCheckedForm } from '../../api';
import { ChoiceField, DateField, Sheet, SubmitButton, Text, TextField } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';
import { sportOptions } from '../clubs/sportOptions';
import { TYPE_LABELS } from '../competitions/labels';

interface Props {
  layout: ImportLayout;
  onSubmit: (draft: ImportedDraft) => Promise<void>;
  onClose: () => void;
}

const USUAL_NAMES: Record<ImportLayout, string> = { box: 'Club Boxes', ladder: 'Club Ladder' };
const USUAL_PERIOD_DAYS = 28;

export function DraftSheet({ layout, onSubmit, onClose }: Props): ReactNode {
  const { sports } = useClub();
  const today = useToday();
  const endDate = layout === 'box' ? addDays(today, USUAL_PERIOD_DAYS - 1) : undefined;
  const usual = { name: USUAL_NAMES[layout], sport: sports[0], endDate };
  const form = useCheckedForm(importedDraft, usual, onSubmit);

  return (
    <Sheet
      title={`Your ${TYPE_LABELS[layout].toLowerCase()}`}
      isUnsaved={form.isUnsaved}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      {sports.length > 1 && (
        <ChoiceField
          control={form.control}
          name="sport"
          label="Sport"
          options={sportOptions(sports)}
        />
      )}
      {layout === 'box' && (
        <DateField
          control={form.control}
          name="endDate"
          label="End date"
          hint="Players are reminded before it, and go up or down after it."
        />
      )}
      <Text variant="small" colour="muted">
        It starts as a draft that only admins see. Change its scoring there, with Edit.
      </Text>
      <SubmitButton form={form} label="Import and create draft" />
    </Sheet>
  );
}
