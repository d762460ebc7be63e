import type { Person } from '@league/contract';
import type { ReactNode } from 'react';
import { CheckRow, RowGroup, SideAvatar } from '../../ui';

interface Props {
  person: Person;
  detail?: string;
  checked: boolean;
  onPress: () => void;
}

/** Someone to tick, in a list of people. */
export function PickRow({ person, ...row }: Props): ReactNode {
  return (
    <RowGroup>
      <CheckRow {...row} label={person.name} leading={<SideAvatar people={[person]} size={32} />} />
    </RowGroup>
  );
}
