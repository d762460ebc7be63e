import { api, sideSizeOf, type Reply } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../api';
import { DiscardGuard, NotLoadedScreen, Screen, Section, SubmitButton } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { PlayerPicker } from './PlayerPicker';
import { SetupSettings } from './SetupSettings';
import { useNightSetup } from './useNightSetup';
import { describeTurnout } from './wording';

const TITLE = 'New club night';

export function NewNightScreen(): ReactNode {
  const read = useRead(api.getLastNight, { id: useClub().id });
  // A form reads its defaults once, so it mustn't start from the saved copy of an older night.
  if (read.data && (read.isFetchedAfterMount || !read.isFetching))
    return <NewNight {...read.data} />;
  return <NotLoadedScreen title={TITLE} read={read} />;
}

function NewNight({ settings, players }: Reply<typeof api.getLastNight>): ReactNode {
  // They rarely change from last time, and a search needs the room above the keyboard.
  const [isFolded, setFolded] = useState(settings !== null);
  const { form, tickedIds, newGuests, toggle, addGuest } = useNightSetup(settings);
  const { control } = form;
  const [courts, format] = useWatch({ control, name: ['courts', 'format'] });

  return (
    <Screen
      title={TITLE}
      subtitle={describeTurnout({ present: tickedIds, courts, sideSize: sideSizeOf({ format }) })}
      footer={<SubmitButton form={form} label="Start round 1" />}
      fixed
    >
      <PlayerPicker
        first={[...newGuests, ...players]}
        tickedIds={tickedIds}
        onToggle={toggle}
        onAddGuest={addGuest}
        onSearch={() => setFolded(true)}
        header={
          <>
            <SetupSettings form={form} isFolded={isFolded} onUnfold={() => setFolded(false)} />
            <Section title="Who's here" />
          </>
        }
      />
      <DiscardGuard when={tickedIds.length > 0 && !form.isSubmitting} />
    </Screen>
  );
}
