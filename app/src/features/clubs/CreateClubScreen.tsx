import { api, clubDetails } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { newId, useCheckedForm, useSend } from '../../api';
import { DiscardGuard, Screen, SubmitButton } from '../../ui';
import { useSession } from '../accounts/useSession';
import { ClubFields } from './ClubFields';

export function CreateClubScreen(): ReactNode {
  const send = useSend();
  const [draftId] = useState(newId);
  const chooseClub = useSession((session) => session.chooseClub);
  const form = useCheckedForm(clubDetails, { name: '', sports: [] }, async (body) => {
    chooseClub((await send(api.createClub, { body: { ...body, draftId } })).club.id);
  });

  return (
    <Screen title="Create club" footer={<SubmitButton form={form} label="Create club" />}>
      <ClubFields control={form.control} />
      <DiscardGuard when={form.isUnsaved} />
    </Screen>
  );
}
