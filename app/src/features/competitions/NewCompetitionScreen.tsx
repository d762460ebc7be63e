import { api, BOX_SIZE, competitionSettings } from '@league/contract';
import { USUAL_CHALLENGE, usualScoring } from '@league/rules';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { newId, useCheckedForm, useSend } from '../../api';
import { DiscardGuard, Screen, SubmitButton } from '../../ui';
import { useDraftClub, useToday } from '../clubs/currentClub';
import { CompetitionFields } from './CompetitionFields';

export function NewCompetitionScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const [draftId] = useState(newId);
  const club = useDraftClub();
  const startDate = useToday();
  const [sport = 'squash'] = club.sports;

  const form = useCheckedForm(
    competitionSettings,
    {
      name: '',
      type: 'box',
      sport,
      format: 'singles',
      scoring: usualScoring(sport),
      boxSize: BOX_SIZE.usual,
      returnLeg: false,
      startDate,
      endDate: null,
      bestOf: null,
      pointsTable: null,
      ...USUAL_CHALLENGE,
    },
    async (body) => {
      const { id } = await send(api.createCompetition, { id: club.id, body: { ...body, draftId } });
      // Choosing the players comes next, and leads back to the draft rather than to this form.
      navigation.dispatch(StackActions.replace('Competition', { id }));
      navigation.navigate('AddPlayers', { id });
    },
  );

  return (
    <Screen
      title="New competition"
      footer={<SubmitButton form={form} label="Create competition" />}
    >
      <CompetitionFields form={form} />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
