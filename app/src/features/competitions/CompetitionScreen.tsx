import { isChallengeLadder, isNight, type Competition } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { dotted, Loaded, optionsFrom, Screen, Segments } from '../../ui';
import { DraftEntrants } from '../entrants/DraftEntrants';
import { EntryPrompt } from '../entryRequests/EntryPrompt';
import { FixturesTab } from '../fixtures/FixturesTab';
import { GenerateFixturesButton } from '../fixtures/GenerateFixturesButton';
import { RulesButton } from '../houseRules/RulesButton';
import { LadderTab } from '../ladders/LadderTab';
import { HistoryTab } from '../matches/HistoryTab';
import { NightScreen } from '../nights/NightScreen';
import { namePeriod } from '../periods/wording';
import { SponsorStrip } from '../sponsors/SponsorStrip';
import { StandingsTab } from '../standings/StandingsTab';
import { BoxPicker } from './BoxPicker';
import { CompetitionTools } from './CompetitionTools';
import { describeKind } from './labels';
import { ManageButton } from './ManageButton';
import { useCompetition } from './useCompetition';

const TABS = { standings: 'Standings', fixtures: 'Fixtures', history: 'History' };

export function CompetitionScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useCompetition(route.params.id);
  const { data } = read;
  if (data && isNight(data)) return <NightScreen competition={data} />;

  return (
    <Screen
      title={data?.name ?? 'Competition'}
      subtitle={data && dotted(describeKind(data), namePeriod(data))}
      action={
        <>
          <RulesButton id={route.params.id} asIcon={data?.canManage} />
          {data?.canManage && <ManageButton competition={data} />}
        </>
      }
      fixed
      footer={
        data?.status === 'draft' &&
        data.entrantCount > 0 && <GenerateFixturesButton competition={data} />
      }
    >
      <Loaded read={read}>
        {(competition) => (
          <>
            {competition.canManage && <CompetitionTools competition={competition} />}
            {competition.status === 'draft' ? (
              <DraftEntrants competition={competition} />
            ) : (
              <Tabs key={competition.id} competition={competition} />
            )}
          </>
        )}
      </Loaded>
      <SponsorStrip />
    </Screen>
  );
}

function Tabs({ competition }: { competition: Competition }): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('standings');
  const [chosenBox, setBox] = useState<number>();
  const box = Math.min(chosenBox ?? competition.myPlace?.box ?? 1, competition.boxCount || 1);
  const Standings = isChallengeLadder(competition) ? LadderTab : StandingsTab;

  return (
    <>
      {!competition.myPlace && <EntryPrompt competition={competition} />}
      <Segments label="Competition" options={optionsFrom(TABS)} value={tab} onChange={setTab} />
      {tab !== 'history' && competition.boxCount > 1 && (
        <BoxPicker competition={competition} box={box} onChange={setBox} />
      )}
      {tab === 'standings' && <Standings competition={competition} box={box} />}
      {tab === 'fixtures' && <FixturesTab competition={competition} box={box} />}
      {tab === 'history' && <HistoryTab competition={competition} />}
    </>
  );
}
