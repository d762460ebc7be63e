import type { Photo, PhotoContext, PhotoStatus, ReportReason } from '@league/contract';
import type { BadgeProps } from '../../ui';

export const CONTEXT_LABELS: Record<PhotoContext, string> = {
  profile: 'Profile photo',
  match: 'Match photo',
};

export const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive or unsuitable',
  noConsent: "Shows someone who didn't agree",
  other: 'Something else',
};

export const PHOTO_BADGES: Partial<Record<PhotoStatus, BadgeProps>> = {
  pending: { label: 'Awaiting approval', tone: 'warning' },
  rejected: { label: 'Not approved', tone: 'danger' },
};

/** "Match photo from Asha Patel". */
export function namePhoto({ context, uploader }: Photo): string {
  return `${CONTEXT_LABELS[context]} from ${uploader.name}`;
}
