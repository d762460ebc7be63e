import { api } from '@league/contract';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button } from '../../ui';

/** For an admin who was told in person. */
export function SitOutButton({ id, onDone }: { id: string; onDone: () => void }): ReactNode {
  const sitOut = useWrite(api.sitEntrantOut, onDone);
  return (
    <Button
      kind="secondary"
      label="Sit out this period"
      busy={sitOut.isPending}
      onPress={() => sitOut.mutate({ id })}
    />
  );
}
