import { SPORTS } from '@league/rules';
import type { InferType } from 'yup';
import {
  choice,
  distinctList,
  flag,
  id,
  instant,
  line,
  list,
  paragraphs,
  record,
  words,
} from '../../fields.ts';

export const announcementDraft = record({
  title: line(80).required('Enter a title'),
  body: paragraphs(2000).required('Write your message'),
  /** Empty means the whole club. */
  targetSports: distinctList(choice(SPORTS)),
});
export type AnnouncementDraft = InferType<typeof announcementDraft>;

export const announcement = record({
  id: id(),
  title: words(),
  body: words(),
  targetSports: list(choice(SPORTS)),
  authorName: words(),
  createdAt: instant(),
  editedAt: instant().nullable(),
});
export type Announcement = InferType<typeof announcement>;

export const latestAnnouncements = record({ items: list(announcement), hasOlder: flag() });
export type LatestAnnouncements = InferType<typeof latestAnnouncements>;
