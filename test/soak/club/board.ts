import { api, type Endpoint, type Match, type MatchStatus } from '@league/contract';
import type { StoredMatch } from './stored.ts';

export type KnownMatch = Pick<
  StoredMatch,
  'id' | 'competitionId' | 'isChallenge' | 'sideA' | 'sideB' | 'status' | 'result'
>;

/** The club's matches as its phones last saw them. Like a real screen, it is often out of date. */
export interface Board {
  showing: (...statuses: MatchStatus[]) => KnownMatch[];
  learn: (endpoint: Endpoint, reply: unknown) => void;
  replace: (matches: readonly KnownMatch[]) => void;
}

export function createBoard(): Board {
  let known = new Map<string, KnownMatch>();
  return {
    showing: (...statuses) => [...known.values()].filter(({ status }) => statuses.includes(status)),
    learn(endpoint, reply) {
      if (endpoint.reply !== api.enterResult.reply) return;
      const match = reply as Match;
      known.set(match.id, {
        ...match,
        competitionId: match.competition.id,
        sideA: match.sideA.map(({ id }) => id),
        sideB: match.sideB.map(({ id }) => id),
      });
    },
    replace(matches) {
      known = new Map(matches.map((match) => [match.id, match]));
    },
  };
}
