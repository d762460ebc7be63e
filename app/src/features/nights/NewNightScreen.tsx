import { api, sideSizeOf, type Reply } from '@league/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../api';
import { ChoiceField, NotLoaded, optionsFrom, Screen, Section, SubmitButton } from '../../ui';
import { DiscardGuard } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { sportOptions } from '../clubs/sportOptions';
import { NightFields } from './NightFields';
import { PlayerPicker } from './PlayerPicker';
import { useNightSetup } from './useNightSetup';
import { describeTurnout } from './wording';

const TITLE = 'New club night';
const FORMATS = optionsFrom({ doublesRotating: 'Doubles', singles: 'Singles' });

export function NewNightScreen(): ReactNode {
  const read = useRead(api.getLastNight, { id: useClub().id });
  // A form reads its defaults once, so it mustn't start from the saved copy of an older night.
  if (read.data && (read.isFetchedAfterMount || !read.isFetching))
    return <NewNight {...read.data} />;
  return (
    <Screen title={TITLE}>
      <NotLoaded read={read} />
    </Screen>
  );
}

function NewNight({ settings, players }: Reply<typeof api.getLastNight>): ReactNode {
  const { sports } = useClub();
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
        header={
          <>
            <NightFields control={control} />
            {sports.length > 1 && (
              <ChoiceField
                control={control}
                name="sport"
                label="Sport"
                options={sportOptions(sports)}
              />
            )}
            <ChoiceField control={control} name="format" label="Format" options={FORMATS} />
            <Section title="Who's here" />
          </>
        }
      />
      <DiscardGuard when={tickedIds.length > 0 && !form.isSubmitting} />
    </Screen>
  );
}
