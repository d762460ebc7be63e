import { api, type Competition, type CompetitionBrief, type Match } from '@league/contract';
import type { Player, StagedClub } from '@league/dev/actors/index.ts';
import type { Day } from '@league/rules';
import type { Stream } from '../rig/stream.ts';
import type { Board } from './board.ts';
import type { Ledger } from './ledger.ts';
import { byId } from './stored.ts';

/** Their `call` resends, and keeps the club's ledger and board. */
export interface Member extends Player {
  stream: Stream;
  pushToken?: string;
  /** As acknowledged to the admin. It is `changing` while they wait to hear. */
  status: 'active' | 'changing' | 'removed';
}

export type KnownCompetition = CompetitionBrief &
  Pick<Competition, 'status' | 'startDate' | 'pointsTable' | 'reach'>;

export interface Club extends StagedClub {
  name: string;
  members: Member[];
  /** An admin who also plays. The founder only referees. */
  captain: Member;
  admins: Member[];
  /** As its phones last saw them. */
  competitions: KnownCompetition[];
  board: Board;
  ledger: Ledger;
  today: () => Day;
}

/** The members who could play now. */
export function activeIn({ members, admin }: Club): Member[] {
  return members.filter(({ id, status }) => status === 'active' && id !== admin.id);
}

/** A guest has no phone, so the admin acts for them. */
export function actingFor({ members, admin }: Club, playerId: string): Member {
  return members.find(({ id }) => id === playerId) ?? byId(members, admin.id);
}

export function liveIn({ competitions }: Club): KnownCompetition[] {
  return competitions.filter(({ status }) => status === 'live');
}

export function learnOf(club: Club, competition: KnownCompetition, matches: Match[]): void {
  club.competitions = [...club.competitions.filter(({ id }) => id !== competition.id), competition];
  for (const match of matches) club.board.add(match);
}

/** Whether any of them has ever been removed, which cancels what they had yet to play. */
export function hasLeaver({ ledger }: Club, { players }: { players: string[] }): boolean {
  return ledger.sent(api.removeMember).some(({ input }) => players.includes(input.id));
}
