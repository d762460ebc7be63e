import { api, BOX_SIZE, competitionSettings, type Competition } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { DiscardGuard, NotLoadedScreen, Screen, SubmitButton, useGoBack } from '../../ui';
import { CompetitionFields } from './CompetitionFields';
import { useCompetition } from './useCompetition';

const TITLE = 'Edit competition';

export function EditCompetitionScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const read = useCompetition(route.params.id);
  if (read.data) return <EditCompetition competition={read.data} />;
  return <NotLoadedScreen title={TITLE} read={read} />;
}

function EditCompetition({ competition }: { competition: Competition }): ReactNode {
  const send = useSend();
  const goBack = useGoBack();
  const settings = competitionSettings.cast(competition, { stripUnknown: true });
  const form = useCheckedForm(
    competitionSettings,
    { ...settings, boxSize: settings.boxSize ?? BOX_SIZE.usual },
    async (body) => {
      await send(api.editCompetition, { id: competition.id, body });
      goBack();
    },
  );

  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Save" />}>
      <CompetitionFields form={form} hasResults={competition.hasResults} />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
