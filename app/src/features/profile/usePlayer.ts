import { api } from '@league/contract';
import { usePagedRead, useRead } from '../../api';

/** All that a player's page shows, asked for at the same moment. */
export function usePlayer(id: string) {
  return {
    player: useRead(api.getPlayer, { id }),
    form: useRead(api.getPlayerForm, { id }),
    matches: usePagedRead(api.listPlayerMatches, { id }),
  };
}
