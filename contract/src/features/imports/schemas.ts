import { SPORTS } from '@league/rules';
import type { InferType } from 'yup';
import { choice, day, list, record, whole, words } from '../../fields.ts';
import { competitionSettings } from '../competitions/schemas.ts';

/** A row's person is added, is `known` to the club already or is left out. A fault stops them all. */
export const FATES = ['fault', 'skip', 'add', 'known'] as const;
export type Fate = (typeof FATES)[number];

const importRow = record({
  /** Counted from 1, as a spreadsheet does. */
  line: whole(),
  name: words(),
  email: words().nullable(),
  /** Their box or their rung, by the preview's `layout`. */
  place: whole().nullable(),
  fate: choice(FATES),
  /** The fault, or anything else that the admin should know of this row. */
  remark: words().nullable(),
});
export type ImportRow = InferType<typeof importRow>;

export const importPreview = record({
  /** The kind of competition that the list lays out, if any. */
  layout: choice(['box', 'ladder']).nullable(),
  rows: list(importRow),
  /** What was assumed about the list as a whole. */
  notes: list(words()),
});
export type ImportPreview = InferType<typeof importPreview>;
export type ImportLayout = NonNullable<ImportPreview['layout']>;

export const importedDraft = record({
  name: competitionSettings.fields.name as ReturnType<typeof words>,
  sport: choice(SPORTS),
  endDate: day().optional(),
});
export type ImportedDraft = InferType<typeof importedDraft>;
