import type { Competition, Night } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { listRoom, Loaded, optionsFrom, Screen, Segments, space, usePullToRefresh } from '../../ui';
import { HistoryTab } from '../matches/HistoryTab';
import { SponsorStrip } from '../sponsors/SponsorStrip';
import { HostActions } from './HostActions';
import { ManageNightButton } from './ManageNightButton';
import { NightRules } from './NightRules';
import { NightTable } from './NightTable';
import { Podium } from './Podium';
import { RoundsTab } from './RoundsTab';
import { useNight } from './useNight';
import { describeNight } from './wording';

const TABS = { rounds: 'Courts', table: 'Standings', history: 'History' };

export function NightScreen({ competition }: { competition: Competition }): ReactNode {
  const read = useNight(competition.id);
  const { data } = read;
  const hosted = data?.competition.canManage ? data : undefined;

  return (
    <Screen
      title={competition.name}
      subtitle={data && describeNight({ ...data, sport: competition.sport })}
      action={hosted && <ManageNightButton night={hosted} />}
      footer={hosted?.competition.status === 'live' && <HostActions night={hosted} />}
      fixed
    >
      <Loaded read={read}>
        {/* A new round, or the finish, turns every phone to it. */}
        {(night) => (
          <Tabs key={`${night.round.number} ${night.competition.status}`} night={night} />
        )}
      </Loaded>
    </Screen>
  );
}

function Tabs({ night }: { night: Night }): ReactNode {
  const refresh = usePullToRefresh();
  const isOver = night.competition.status === 'finished';
  const [tab, setTab] = useState<keyof typeof TABS>(isOver ? 'table' : 'rounds');

  return (
    <>
      <Segments label="Club night" options={optionsFrom(TABS)} value={tab} onChange={setTab} />
      {tab === 'history' ? (
        <HistoryTab competition={night.competition} />
      ) : (
        <ScrollView
          nestedScrollEnabled
          style={listRoom}
          key={tab}
          refreshControl={<RefreshControl {...refresh} />}
          contentContainerStyle={{ gap: space.sm, paddingBottom: space.xl }}
        >
          {tab === 'table' && isOver && <Podium night={night} />}
          {tab === 'table' ? <NightTable night={night} /> : <RoundsTab night={night} />}
          {tab === 'table' && <NightRules night={night} />}
          <SponsorStrip />
        </ScrollView>
      )}
    </>
  );
}
