import { api, nightSettings } from '@league/contract';
import type { NightPlayer, NightSettings } from '@league/contract';
import type { Sport } from '@league/rules';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { newId, useCheckedForm, useSend, type CheckedForm } from '../../api';
import { toggled } from '../../ui';
import { useDraftClub } from '../clubs/currentClub';

interface NightSetup {
  form: CheckedForm<NightSettings>;
  tickedIds: string[];
  /** Named on this screen, and not yet known to the server. */
  newGuests: NightPlayer[];
  toggle: (id: string) => void;
  addGuest: (name: string) => void;
}

const FIRST_NIGHT: NightSettings = {
  name: 'Club Night',
  sport: 'padel',
  format: 'doublesRotating',
  pairing: 'americano',
  courts: 2,
  pointsTotal: 24,
};

export function useNightSetup(lastTime: NightSettings | null): NightSetup {
  const navigation = useNavigation();
  const send = useSend();
  const club = useDraftClub();
  const [requestId] = useState(newId);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [newGuests, setNewGuests] = useState<NightPlayer[]>([]);

  async function start(settings: NightSettings): Promise<void> {
    const memberIds = tickedIds.filter((id) => !newGuests.some((guest) => guest.id === id));
    const guests = newGuests.filter(({ id }) => tickedIds.includes(id)).map(({ name }) => name);
    const body = { ...settings, requestId, memberIds, guests };
    const { id } = await send(api.startNight, { id: club.id, body });
    navigation.dispatch(StackActions.replace('Competition', { id }));
  }

  return {
    form: useCheckedForm(nightSettings, playedIn(club.sports, lastTime ?? FIRST_NIGHT), start),
    tickedIds,
    newGuests,
    toggle: (id) => setTickedIds((ids) => toggled(ids, id)),
    addGuest(name) {
      // The server knows a guest by their name too.
      const id = name.toLowerCase();
      const guest = { id, name, photoUrl: null, isGuest: true };
      setNewGuests([guest, ...newGuests.filter((other) => other.id !== id)]);
      setTickedIds([...new Set([...tickedIds, id])]);
    },
  };
}

function playedIn(sports: Sport[], settings: NightSettings): NightSettings {
  const [sport = settings.sport] = sports;
  return sports.includes(settings.sport) ? settings : { ...settings, sport };
}
