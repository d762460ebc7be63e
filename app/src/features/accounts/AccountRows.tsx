import type { ReactNode } from 'react';
import { RowGroup } from '../../ui';
import { SignOutRow } from './SignOutRow';

/** What a person can always do, whatever the state of their club. */
export function AccountRows(): ReactNode {
  return (
    <RowGroup>
      <SignOutRow />
    </RowGroup>
  );
}
