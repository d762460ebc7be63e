import { api, type Endpoint, type Match, type MatchStatus } from '@league/contract';
import type { StoredMatch } from './stored.ts';

export type KnownMatch = Pick<
  StoredMatch,
  'id' | 'competitionId' | 'isChallenge' | 'sideA' | 'sideB' | 'status' | 'result'
>;

/** The club's matches as its phones last saw them. Like a real screen, it is often out of date. */
export interface Board {
  showing: (...statuses: MatchStatus[]) => KnownMatch[];
  /** With those that have since gone. */
  everSeen: () => KnownMatch[];
  add: (match: Match) => void;
  learn: (endpoint: Endpoint, reply: unknown) => void;
  replace: (matches: readonly KnownMatch[]) => void;
}

export function createBoard(): Board {
  const known = new Map<string, KnownMatch>();
  const earlier = new Map<string, KnownMatch>();

  function add(match: Match): void {
    known.set(match.id, {
      ...match,
      competitionId: match.competition.id,
      sideA: match.sideA.map(({ id }) => id),
      sideB: match.sideB.map(({ id }) => id),
    });
  }

  return {
    add,
    showing: (...statuses) => [...known.values()].filter(({ status }) => statuses.includes(status)),
    everSeen: () => [...new Map([...earlier, ...known]).values()],
    learn(endpoint, reply) {
      if (endpoint.reply === api.enterResult.reply) add(reply as Match);
    },
    replace(matches) {
      for (const match of known.values()) earlier.set(match.id, match);
      known.clear();
      for (const match of matches) known.set(match.id, match);
    },
  };
}
