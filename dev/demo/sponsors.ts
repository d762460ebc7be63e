import { addSponsor } from '../actors/index.ts';
import { drawLogo } from '../pictures/drawings.ts';
import type { Demo } from './cast.ts';

const SPONSORS = [
  { name: 'Hillside Physio', link: 'https://example.com/physio', mark: 'hills' },
  { name: 'Topspin Stringing', link: 'https://example.com/stringing', mark: 'rings' },
  { name: 'Mill Lane Bakery', mark: 'stripes' },
] as const;

export async function seedSponsors({ club }: Demo): Promise<void> {
  for (const { mark, ...naming } of SPONSORS) await addSponsor(club, naming, drawLogo(mark));
}
