import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useSavedClubs } from '../../offline/useSavedClubs';
import { useServices } from '../../services';
import { useClub } from '../clubs/currentClub';
import { keepReadsLive } from './keepReadsLive';

/** Keeps up to date what is on screen, and what is saved for when there is no signal. */
export function LiveChanges({ children }: { children: ReactNode }): ReactNode {
  const { call } = useServices();
  const queryClient = useQueryClient();
  const clubId = useClub().id;

  useEffect(() => keepReadsLive(queryClient, call, clubId), [call, clubId, queryClient]);
  useSavedClubs();
  return children;
}
