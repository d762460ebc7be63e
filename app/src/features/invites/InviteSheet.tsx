import { api, type Invite } from '@league/contract';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, ConfirmSheet, printPage, QrCode, shareText, Sheet, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { posterFor } from './poster';

export function InviteSheet({
  invite,
  onClose,
}: {
  invite: Invite;
  onClose: () => void;
}): ReactNode {
  const club = useClub();
  const [isRevoking, setRevoking] = useState(false);
  const revoke = useWrite(api.revokeInvite, onClose);

  if (isRevoking) {
    return (
      <ConfirmSheet
        title={`Revoke ${invite.code}?`}
        detail="The code and its QR stop working. Nobody who has already joined is affected."
        action={{
          label: 'Revoke invite',
          busy: revoke.isPending,
          onPress: () => revoke.mutate({ id: invite.id }),
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`Join ${club.name}`} onClose={onClose}>
      <QrCode value={invite.link} label={`QR code for invite ${invite.code}`} />
      <Text
        variant="display"
        centred
        selectable
        maxFontSizeMultiplier={1.2}
        style={{ letterSpacing: 3 }}
      >
        {invite.code}
      </Text>
      <Button
        label="Share invite"
        glyph={Share}
        onPress={() =>
          shareText(`Join ${club.name} on Racket League with code ${invite.code}: ${invite.link}`)
        }
      />
      <Button
        kind="secondary"
        label="Print poster"
        glyph={Printer}
        onPress={() => printPage(posterFor(club.name, invite))}
      />
      <Button kind="danger" label="Revoke" onPress={() => setRevoking(true)} />
    </Sheet>
  );
}
