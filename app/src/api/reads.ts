import { pathTo } from '@league/contract';
import type { Change, Client, Endpoint, Input, Page, Reply, Topic } from '@league/contract';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  Query,
  UseInfiniteQueryResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../services';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { follows?: readonly Topic[] };
  }
}

/** The endpoint's path, then the address called. So `[endpoint.path]` finds all of its reads. */
export function keyOf<E extends Endpoint>(endpoint: E, input: Input<E>): string[] {
  return [endpoint.path, pathTo(endpoint, input)];
}

export function readOptions<E extends Endpoint>(call: Client, endpoint: E, input: Input<E>) {
  return queryOptions<Reply<E>>({
    queryKey: keyOf(endpoint, input),
    queryFn: () => call(endpoint, input),
    meta: { follows: endpoint.follows },
  });
}

export function pagedReadOptions<E extends Endpoint>(call: Client, endpoint: E, input: Input<E>) {
  return infiniteQueryOptions<Reply<E>, Error, InfiniteData<Reply<E>>, string[], string | null>({
    queryKey: keyOf(endpoint, input),
    queryFn: ({ pageParam }) =>
      call(endpoint, {
        ...input,
        query: { ...(input.query as object | undefined), cursor: pageParam ?? undefined },
      }),
    initialPageParam: null,
    getNextPageParam: (page) => (page as object as Page<unknown>).next,
    meta: { follows: endpoint.follows },
  });
}

type Extras<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'placeholderData'>;

/** Reads an endpoint: from the cache at once, then from the server, and again when it changes. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  extras?: Extras<Reply<E>>,
): UseQueryResult<Reply<E>> {
  return useQuery({ ...readOptions(useServices().call, endpoint, input), ...extras });
}

export function usePagedRead<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
): UseInfiniteQueryResult<InfiniteData<Reply<E>>> {
  return useInfiniteQuery(pagedReadOptions(useServices().call, endpoint, input));
}

export function isAffectedBy({ topic, competitionId }: Change, { meta, queryKey }: Query): boolean {
  const address = String(queryKey[1]);
  const isOfAnother =
    competitionId && address.startsWith('/competitions/') && !address.includes(competitionId);
  return Boolean(meta?.follows?.includes(topic)) && !isOfAnother;
}
