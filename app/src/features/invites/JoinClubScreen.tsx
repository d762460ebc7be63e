import { api, INVITE_CODE_LENGTH } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import {
  Button,
  Card,
  Empty,
  Notice,
  Screen,
  SubmitButton,
  TextField,
  Together,
  useGoBack,
} from '../../ui';
import { useSession } from '../accounts/useSession';
import { useCurrentMembership } from '../clubs/currentClub';
import { InviteScanner } from './InviteScanner';
import { useInvitation } from './useInvitation';
import { useScanning } from './useScanning';

type Props = StaticScreenProps<{ code?: string; scanning?: boolean } | undefined>;

export function JoinClubScreen({ route }: Props): ReactNode {
  // A link can bring another code while this screen is open.
  return <JoinClubForm key={route.params?.code} route={route} />;
}

function JoinClubForm({ route }: Props): ReactNode {
  const { code = '', scanning = false } = route.params ?? {};
  const [isScanning, setScanning] = useState(scanning);
  const { isDenied, askToScan } = useScanning();
  const invitation = useInvitation(code);
  const send = useSend();
  const goBack = useGoBack();
  const current = useCurrentMembership();
  const chooseClub = useSession((session) => session.chooseClub);
  const form = useCheckedForm(api.joinClub.body, { code }, async (body) => {
    const { club } = await send(api.joinClub, { body });
    if (club.id === current?.club.id) goBack();
    else chooseClub(club.id);
  });

  function joinWith(scanned: string): void {
    setScanning(false);
    form.setValue('code', scanned);
    form.submit();
  }

  const footer = <SubmitButton form={form} label="Join club" />;
  const clubName = invitation.data?.clubName;
  if (!form.formState.errors.code && clubName) {
    return (
      <Screen title="Your invite" footer={footer}>
        <Card>
          <Empty
            glyph={Ticket}
            title={clubName}
            detail="Joining is free. An admin will see your name, and let you in."
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen title="Join with code" footer={footer}>
      <Together reads={[invitation]}>
        {isScanning && <InviteScanner onCode={joinWith} />}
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
        {isDenied && (
          <Notice
            title="The camera isn't available"
            detail="Type the code instead, or allow the camera in your settings."
          />
        )}
        {!isDenied && !isScanning && (
          <Button
            kind="secondary"
            label="Scan QR code"
            glyph={ScanQrCode}
            onPress={() => askToScan(setScanning)}
          />
        )}
      </Together>
    </Screen>
  );
}
