import type { Person } from '@league/contract';
import type { ReactNode } from 'react';
import { Avatar, CheckRow, RowGroup } from '../../ui';
import { pickOf, type Picks } from './picks';

interface Props {
  person: Person;
  picks: Picks;
  inPairs: boolean;
  onPress: () => void;
}

export function PickRow({ person, picks, inPairs, onPress }: Props): ReactNode {
  const pick = pickOf(picks, person);
  const partner = pick?.find(({ id }) => id !== person.id);
  const pairing = partner ? `With ${partner.name}` : 'Needs a partner';

  return (
    <RowGroup>
      <CheckRow
        label={person.name}
        detail={pick && inPairs ? pairing : undefined}
        leading={<Avatar person={person} />}
        checked={pick !== undefined}
        onPress={onPress}
      />
    </RowGroup>
  );
}
