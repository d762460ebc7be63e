import { api } from '@league/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useWrite } from '../../api';
import { useServices } from '../../services';
import { Button, Card, ConfirmSheet, QrCode, shareText, showFailure, Text } from '../../ui';

export function LiveLink({ id, path }: { id: string; path: string }): ReactNode {
  // Only the browser build has no server address, because it came from the server.
  const link = (useServices().apiUrl || location.origin) + path;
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
        onPress={() => void Linking.openURL(link).catch(showFailure)}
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
