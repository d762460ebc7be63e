import { api, sideSizeOf, type Night } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, NotLoadedScreen, Screen, showToast, useGoBack } from '../../ui';
import { PlayerPicker } from './PlayerPicker';
import { useNight } from './useNight';
import { describeTurnout } from './wording';

const TITLE = "Who's here";

export function AttendanceScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useNight(route.params.id);
  if (read.data) return <Attendance night={read.data} />;
  return <NotLoadedScreen title={TITLE} read={read} />;
}

/** Each tick is saved as it is made. */
function Attendance({ night: { id, table, courts, competition } }: { night: Night }): ReactNode {
  const arrive = useWrite(api.addArrivals);
  const leave = useWrite(api.withdrawEntrant);
  const here = table.filter(({ withdrawn }) => !withdrawn);
  // A tick shows at once, and goes back if it is refused.
  const staying = here.filter((row) => !(leave.isPending && leave.variables.id === row.id));
  const arriving = arrive.isPending ? arrive.variables.body.memberIds : [];
  const stayingIds = staying.flatMap(({ members }) => members.map((person) => person.id));
  const present = [...new Set([...stayingIds, ...arriving])];
  // Fixed on opening, so that no row moves under a thumb.
  const [first] = useState(() =>
    table
      .flatMap(({ members }) => members)
      .sort((one, other) => one.name.localeCompare(other.name)),
  );

  function toggle(memberId: string): void {
    const entrant = here.find(({ members }) => members[0]?.id === memberId);
    if (entrant) leave.mutate({ id: entrant.id });
    else arrive.mutate({ id, body: { memberIds: [memberId], guests: [] } });
  }

  function addGuest(name: string): void {
    const onSuccess = (): void => showToast(`${name} is in`);
    arrive.mutate({ id, body: { memberIds: [], guests: [name] } }, { onSuccess });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={describeTurnout({ present, courts, sideSize: sideSizeOf(competition) })}
      footer={
        <Button label="Done" busy={arrive.isPending || leave.isPending} onPress={useGoBack()} />
      }
      fixed
    >
      <PlayerPicker first={first} tickedIds={present} onToggle={toggle} onAddGuest={addGuest} />
    </Screen>
  );
}
