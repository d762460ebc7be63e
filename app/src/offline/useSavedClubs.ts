import { api } from '@league/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readOptions } from '../api';
import { useServices } from '../services';
import { coalesce } from './coalesce';
import { saveClub } from './saveClub';

// On a club night every phone hears of every result, and none of this is on screen.
const REST_MS = 15_000;

/** Keeps each of the person's clubs ready for no signal: at once, and whenever Home refreshes. */
export function useSavedClubs(): void {
  const { call } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const saving = coalesce(() => {
      const account = queryClient.getQueryData(readOptions(call, api.getAccount, {}).queryKey);
      const active = account?.memberships.filter(({ status }) => status === 'active') ?? [];
      return Promise.allSettled(active.map(({ club }) => saveClub(queryClient, call, club.id)));
    }, REST_MS);

    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const isFetched = event.type === 'updated' && event.action.type === 'success';
      if (isFetched && (event.query.queryKey as string[])[0] === api.getHome.path) saving.request();
    });
    saving.request();
    return () => {
      unsubscribe();
      saving.stop();
    };
  }, [call, queryClient]);
}
