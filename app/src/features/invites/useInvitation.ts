import { api, type Reply } from '@league/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../api';

/** Which club a link's code is for. It isn't polled, since the server counts each look. */
export function useInvitation(
  code: string | null,
): UseQueryResult<Reply<typeof api.getInvitation>> {
  return useRead(
    api.getInvitation,
    { query: { code: code ?? '' } },
    { enabled: Boolean(code), refetchInterval: false },
  );
}
