import { api, MOST_PROPOSED_TIMES, nameSide, type Slot } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import {
  Button,
  count,
  DiscardGuard,
  Loaded,
  Screen,
  showToast,
  Stack,
  Text,
  useGoBack,
} from '../../ui';
import { opponentsIn } from '../matches/sides';
import { useMatch } from '../matches/useMatch';
import { ChosenSlots } from './ChosenSlots';
import { SlotPicker } from './SlotPicker';
import { NUDGE_MINUTES } from './slots';

export function ProposeTimesScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const read = useMatch(id);
  const goBack = useGoBack();
  const [slots, setSlots] = useState<Slot[]>([]);
  const propose = useWrite(api.proposeTimes, ({ arrangement }) => {
    showToast(arrangement?.proposal ? 'Sent to your opponent' : 'Match arranged');
    goBack();
  });
  const opponents = read.data && opponentsIn(read.data.match);

  return (
    <Screen
      title="Propose times"
      subtitle={opponents ? `v ${nameSide(opponents)}` : undefined}
      offlineNote="Proposing times needs a connection"
      footer={
        <Button
          label={slots.length > 0 ? `Propose ${count(slots.length, 'time')}` : 'Choose a time'}
          disabled={slots.length === 0}
          busy={propose.isPending}
          onPress={() => propose.mutate({ id, body: { slots } })}
        />
      }
    >
      {/* It takes the spare room, which puts the pad under the thumb. */}
      <Stack style={{ flexGrow: 1 }}>
        <Text colour="muted">
          Choose up to {MOST_PROPOSED_TIMES}, by the club's clock. You can then move each by{' '}
          {NUDGE_MINUTES} minutes to fit a court.
        </Text>
        <ChosenSlots slots={slots} onChange={setSlots} />
      </Stack>
      <Loaded read={read}>
        {({ match }) => (
          <SlotPicker endDate={match.competition.endDate} slots={slots} onChange={setSlots} />
        )}
      </Loaded>
      <DiscardGuard when={slots.length > 0 && (propose.isIdle || propose.isError)} />
    </Screen>
  );
}
