import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { isAffectedBy } from '../../api';
import { useServices } from '../../services';
import { useClub } from '../clubs/currentClub';
import { followClub } from './followClub';

/** Keeps what is on screen up to date with the club's event stream. */
export function LiveChanges({ children }: { children: ReactNode }): ReactNode {
  const { call } = useServices();
  const queryClient = useQueryClient();
  const clubId = useClub().id;

  useEffect(
    () =>
      followClub(call, clubId, {
        onChange: (change) =>
          void queryClient.invalidateQueries({ predicate: (query) => isAffectedBy(change, query) }),
        onGap: () => void queryClient.invalidateQueries(),
      }),
    [call, clubId, queryClient],
  );
  return children;
}
