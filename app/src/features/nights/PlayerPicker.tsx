import { api, type NightPlayer, type Person } from '@league/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { Button, Input, itemsOf, PagedList } from '../../ui';
import { useDraftClub } from '../clubs/currentClub';
import { PickRow } from '../members/PickRow';

type Candidate = Person & Partial<NightPlayer>;

interface Props {
  /** The likeliest, who are listed ahead of the rest of the club. */
  first: Candidate[];
  tickedIds: readonly string[];
  onToggle: (id: string) => void;
  onAddGuest: (name: string) => void;
  header?: ReactNode;
  onSearch?: () => void;
}

/** Members and guests to tick. Put it in a `Screen` that is `fixed`. */
export function PlayerPicker({
  first,
  tickedIds,
  onToggle,
  onAddGuest,
  header,
  onSearch,
}: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const search = useDeferredValue(name);
  const everyone = usePagedRead(api.listNightPlayers, { id: useDraftClub().id, query: { search } });
  const ahead = { items: search ? [] : first, next: null };

  function addGuest(): void {
    onAddGuest(name);
    setTyped('');
  }

  // It comes after any members who match, so that a quick thumb doesn't make a guest of one.
  const isSearched = search === name && !everyone.isLoading;
  const guestButton = name.length > 1 && isSearched && (
    <Button
      compact
      kind="secondary"
      glyph={UserPlus}
      label={`Add ${name} as a guest`}
      onPress={addGuest}
    />
  );
  const hasMatches = itemsOf(everyone.data).length > 0;

  return (
    <PagedList<Candidate>
      read={{ ...everyone, data: everyone.data && { pages: [ahead, ...everyone.data.pages] } }}
      header={
        <>
          {header}
          <Input
            label="Find a member or name a guest"
            placeholder="Find a member or name a guest"
            value={typed}
            onChangeText={setTyped}
            onFocus={onSearch}
            maxLength={40}
            autoCapitalize="words"
            autoCorrect={false}
          />
          {!hasMatches && guestButton}
        </>
      }
      footer={hasMatches && guestButton}
      empty={{ glyph: Users, title: 'Nobody of that name', detail: 'Add them as a guest.' }}
      joined
      renderItem={(person) => (
        <PickRow
          person={person}
          detail={person.isGuest ? 'Guest' : undefined}
          checked={tickedIds.includes(person.id)}
          onPress={() => {
            onToggle(person.id);
            setTyped('');
          }}
        />
      )}
    />
  );
}
