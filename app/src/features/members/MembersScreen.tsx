import type { Member } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { AddMemberButton } from './AddMemberButton';
import { MemberSearch } from './MemberSearch';
import { MemberSheet } from './MemberSheet';

export function MembersScreen(): ReactNode {
  const [shown, setShown] = useState<Member | null>(null);
  return (
    <Screen title="Members" action={<AddMemberButton />} fixed>
      <MemberSearch clubId={useClub().id} onChoose={setShown} />
      {shown && <MemberSheet member={shown} onClose={() => setShown(null)} />}
    </Screen>
  );
}
