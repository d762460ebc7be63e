import { api, nameSide, type Competition } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import { Button, count, itemsOf, NotLoadedScreen, PagedList, Screen, useGoBack } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { useCompetition } from '../competitions/useCompetition';
import { PickRow } from '../members/PickRow';
import { useSearchBox } from '../members/useSearchBox';
import { describePairing, pickOf, withEveryone, withToggled, type Picks } from './picks';
import { SelectAllButton } from './SelectAllButton';

const TITLE = 'Add players';

export function AddPlayersScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useCompetition(route.params.id);
  if (read.data) return <AddPlayers competition={read.data} />;
  return <NotLoadedScreen title={TITLE} read={read} />;
}

function AddPlayers({ competition: { id, format } }: { competition: Competition }): ReactNode {
  const club = useClub();
  const { search, searchBox } = useSearchBox();
  const [picks, setPicks] = useState<Picks>([]);
  const members = usePagedRead(api.listMembers, {
    id: club.id,
    query: { notInCompetition: id, search },
  });
  const add = useWrite(api.addEntrants, useGoBack());

  const inPairs = format === 'doublesFixed';
  const size = inPairs ? 2 : 1;
  const unpaired = picks.find((pick) => pick.length < size);
  const entrants = picks.map((pick) => pick.map((person) => person.id));
  const hasUnticked =
    members.hasNextPage || withEveryone(picks, itemsOf(members.data)).length > picks.length;

  function nextStep(): string {
    if (unpaired) return `Choose a partner for ${nameSide(unpaired)}`;
    if (picks.length === 0) return 'Choose players';
    return `Add ${count(picks.length, inPairs ? 'pair' : 'player')}`;
  }

  return (
    <Screen
      title={TITLE}
      subtitle={inPairs ? 'Tick a player, then their partner' : 'Seeded in the order you tick them'}
      fixed
      action={
        hasUnticked && !inPairs ? (
          <SelectAllButton
            members={members}
            onLoaded={(everyone) => setPicks((ticked) => withEveryone(ticked, everyone))}
          />
        ) : (
          picks.length > 0 && (
            <Button compact kind="plain" label="Clear" onPress={() => setPicks([])} />
          )
        )
      }
      footer={
        <Button
          label={nextStep()}
          disabled={picks.length === 0 || unpaired !== undefined}
          busy={add.isPending}
          onPress={() => add.mutate({ id, body: { entrants } })}
        />
      }
    >
      {searchBox}
      <PagedList
        joined
        read={members}
        empty={{
          glyph: Users,
          title: search ? 'Nobody of that name' : 'Everyone is already in',
          detail: 'Invite more players from the Admin tab.',
        }}
        renderItem={(person) => (
          <PickRow
            person={person}
            detail={inPairs ? describePairing(picks, person) : undefined}
            checked={pickOf(picks, person) !== undefined}
            onPress={() => setPicks(withToggled(picks, person, size))}
          />
        )}
      />
    </Screen>
  );
}
