import { api, type Competition } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useRead } from '../../api';
import { Chips, listRoom, Loaded, optionsFrom, space, usePullToRefresh } from '../../ui';
import { PeriodRows } from '../periods/PeriodRows';
import { BoxGrid } from './BoxGrid';
import { LeagueTable } from './LeagueTable';

const VIEWS = { table: 'Table', grid: 'Grid' };

export function StandingsTab({
  competition,
  box,
}: {
  competition: Competition;
  box: number;
}): ReactNode {
  const [view, setView] = useState<keyof typeof VIEWS>('table');
  const table = useRead(api.getTable, { id: competition.id, query: { box } });
  const hasGrid = competition.type === 'box' && competition.format !== 'doublesRotating';

  return (
    <ScrollView
      nestedScrollEnabled
      style={listRoom}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      contentContainerStyle={{ gap: space.md, paddingBottom: space.xl }}
    >
      <Loaded read={table}>
        {({ rows }) =>
          view === 'grid' ? (
            <BoxGrid competition={competition} box={box} rows={rows} />
          ) : (
            <LeagueTable rows={rows} competition={competition} box={box} />
          )
        }
      </Loaded>
      {hasGrid && (
        <Chips
          label="Show the box as"
          options={optionsFrom(VIEWS)}
          value={view}
          onChange={setView}
        />
      )}
      {competition.type === 'box' && <PeriodRows competition={competition} />}
    </ScrollView>
  );
}
