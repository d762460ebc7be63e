export const VERDICTS = ['won', 'drawn', 'lost'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** A match as one of its players saw it. */
export interface Appearance {
  verdict: Verdict;
  partnerId: string | null;
  opponentIds: readonly string[];
}

export interface Form {
  /** Oldest first. */
  recent: Verdict[];
  /** The player's own wins and losses against the viewer. Null if the two have never met. */
  againstViewer: Record<Verdict, number> | null;
  bestPartners: Partnership[];
}

interface Partnership {
  id: string;
  played: number;
  won: number;
}

const RECENT_MATCHES = 5;
const BEST_PARTNERS = 3;

/** Sums up a player's matches, which are given oldest first. */
export function formOf(appearances: readonly Appearance[], viewerId: string): Form {
  const meetings = appearances.filter(({ opponentIds }) => opponentIds.includes(viewerId));
  const againstViewer = { won: 0, drawn: 0, lost: 0 };
  for (const { verdict } of meetings) againstViewer[verdict] += 1;
  return {
    recent: appearances.slice(-RECENT_MATCHES).map(({ verdict }) => verdict),
    againstViewer: meetings.length > 0 ? againstViewer : null,
    bestPartners: bestPartnersIn(appearances),
  };
}

function bestPartnersIn(appearances: readonly Appearance[]): Partnership[] {
  const partners = new Map<string, Partnership>();
  for (const { partnerId: id, verdict } of appearances) {
    if (!id) continue;
    const { played, won } = partners.get(id) ?? { played: 0, won: 0 };
    partners.set(id, { id, played: played + 1, won: won + (verdict === 'won' ? 1 : 0) });
  }
  // As if each pair had also won one and lost one, so that 5 of 6 ranks above 1 of 1.
  const merit = ({ played, won }: Partnership): number => (won + 1) / (played + 2);
  return [...partners.values()]
    .filter(({ won }) => won > 0)
    .sort((one, other) => merit(other) - merit(one))
    .slice(0, BEST_PARTNERS);
}
