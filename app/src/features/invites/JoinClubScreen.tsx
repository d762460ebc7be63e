import { api, INVITE_CODE_LENGTH } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { Screen, SubmitButton, TextField, useGoBack } from '../../ui';
import { useSession } from '../accounts/useSession';
import { useCurrentMembership } from '../clubs/currentClub';

export function JoinClubScreen({
  route,
}: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
  const send = useSend();
  const goBack = useGoBack();
  const current = useCurrentMembership();
  const chooseClub = useSession((session) => session.chooseClub);
  const form = useCheckedForm(
    api.joinClub.body,
    { code: route.params?.code ?? '' },
    async (body) => {
      const { club } = await send(api.joinClub, { body });
      if (club.id === current?.club.id) goBack();
      else chooseClub(club.id);
    },
  );

  return (
    <Screen title="Join with code" footer={<SubmitButton form={form} label="Join club" />}>
      <TextField
        control={form.control}
        name="code"
        label="Invite code"
        hint={`${INVITE_CODE_LENGTH} letters and numbers, from your organiser or the club's poster.`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
