import type { Page, Person } from '@league/contract';
import { useMutation, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, itemsOf, showFailure } from '../../ui';

interface Props {
  members: UseInfiniteQueryResult<InfiniteData<Page<Person>>>;
  onLoaded: (everyone: Person[]) => void;
}

/** Takes in the pages that haven't been scrolled to, so that "all" is all. */
export function SelectAllButton({ members, onLoaded }: Props): ReactNode {
  const load = useMutation({
    async mutationFn() {
      let read = members;
      while (read.hasNextPage) read = await read.fetchNextPage({ throwOnError: true });
      return itemsOf(read.data);
    },
    onSuccess: (everyone) => onLoaded(everyone),
    onError: showFailure,
  });

  return (
    <Button
      compact
      kind="plain"
      label="Select all"
      busy={load.isPending}
      onPress={() => load.mutate()}
    />
  );
}
