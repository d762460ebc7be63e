import { api } from '@league/contract';
import type { Sport } from '@league/rules';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePagedRead } from '../../api';
import { Button, Chips, PagedList, Screen, space } from '../../ui';
import { useMembership } from '../clubs/currentClub';
import { sportOptions } from '../clubs/sportOptions';
import { NewNightRow } from '../nights/NewNightRow';
import { CompetitionCard } from './CompetitionCard';

export function CompetitionsScreen(): ReactNode {
  const navigation = useNavigation();
  const { club, role } = useMembership();
  const [sport, setSport] = useState<Sport>();
  const competitions = usePagedRead(api.listCompetitions, { id: club.id, query: { sport } });
  const isAdmin = role === 'admin';

  return (
    <Screen
      title="Competitions"
      fixed
      action={
        isAdmin && (
          <Button
            compact
            label="New"
            spokenLabel="New competition"
            glyph={Plus}
            onPress={() => navigation.navigate('NewCompetition')}
          />
        )
      }
    >
      {club.sports.length > 1 && (
        <View style={{ marginHorizontal: -space.lg }}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ paddingHorizontal: space.lg }}
          >
            <Chips
              label="Sport"
              options={[{ value: undefined, label: 'All' }, ...sportOptions(club.sports)]}
              value={sport}
              onChange={setSport}
            />
          </ScrollView>
        </View>
      )}
      <PagedList
        read={competitions}
        header={isAdmin && <NewNightRow />}
        renderItem={(competition) => <CompetitionCard competition={competition} />}
        empty={{
          glyph: Trophy,
          title: 'No competitions yet',
          detail: isAdmin
            ? 'Tap New to set up a box league, a ladder or fixtures.'
            : 'They appear here when an admin starts one.',
        }}
      />
    </Screen>
  );
}
