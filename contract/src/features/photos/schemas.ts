import type { InferType } from 'yup';
import { choice, flag, id, instant, list, record, words } from '../../fields.ts';
import { person } from '../members/schemas.ts';

/** The most pixels along a stored picture's longer side. The phone and the server both resize. */
export const LONGEST_SIDE = { match: 1600, profile: 512, logo: 512 } as const;
export type PictureKind = keyof typeof LONGEST_SIDE;

export const NOT_A_PICTURE = 'Choose a JPEG, PNG or WebP picture';

const PHOTO_CONTEXTS = ['profile', 'match'] as const;
export type PhotoContext = (typeof PHOTO_CONTEXTS)[number];

/** `removed` is one that its uploader took down or replaced. */
const PHOTO_STATUSES = ['pending', 'approved', 'rejected', 'removed'] as const;
export type PhotoStatus = (typeof PHOTO_STATUSES)[number];

export const REPORT_REASONS = ['offensive', 'noConsent', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const photoFields = {
  id: id(),
  /** A path on this server. Loading it takes a session, like any other read. */
  url: words(),
  context: choice(PHOTO_CONTEXTS),
  matchId: id().nullable(),
  status: choice(PHOTO_STATUSES),
  uploader: person,
  createdAt: instant(),
  can: record({ remove: flag(), report: flag(), reject: flag() }),
};

export const photo = record(photoFields);
export type Photo = InferType<typeof photo>;

export const photoToReview = record({ ...photoFields, reportedAs: list(choice(REPORT_REASONS)) });
export type PhotoToReview = InferType<typeof photoToReview>;
