/** The kinds of thing that a club's event stream reports on. */
export type Topic =
  | 'club'
  | 'members'
  | 'invites'
  | 'competitions'
  | 'announcements'
  | 'sponsors'
  | 'photos'
  | 'ratings';

/** Says what changed and nothing of its content. The app fetches that again. */
export interface Change {
  topic: Topic;
  /** Set when only one competition, or its matches, changed. */
  competitionId?: string;
}

export const HEARTBEAT_MS = 15_000;
