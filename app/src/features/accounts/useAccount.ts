import { api, type Account } from '@league/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../api';
import { useSession } from './useSession';

export function useAccount(): UseQueryResult<Account> {
  return useRead(api.getAccount, {}, { enabled: useSession(({ token }) => token !== null) });
}
