import { api } from '@league/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { useServices } from '../../services';
import { Button, Card, ConfirmSheet, openLink, QrCode, shareText, Text } from '../../ui';

export function LiveLink({ id, path }: { id: string; path: string }): ReactNode {
  const link = useServices().apiUrl + path;
  const [isRevoking, setRevoking] = useState(false);
  const revoke = useWrite(api.revokeWallLink);

  return (
    <Card>
      <QrCode value={link} size={160} label="QR code for the link" />
      <Text variant="strong" centred selectable>
        {link}
      </Text>
      <Button label="Share link" glyph={Share} onPress={() => shareText(link)} />
      <Button
        kind="secondary"
        label="Open to view or print"
        glyph={ExternalLink}
        onPress={() => openLink(link)}
      />
      <Button kind="danger" label="Revoke" onPress={() => setRevoking(true)} />
      {isRevoking && (
        <ConfirmSheet
          title="Revoke this link?"
          detail="Every screen that shows it goes blank. If you turn it on again, it gets a new address."
          action={{
            label: 'Revoke link',
            busy: revoke.isPending,
            onPress: () => revoke.mutate({ id }),
          }}
          onClose={() => setRevoking(false)}
        />
      )}
    </Card>
  );
}
