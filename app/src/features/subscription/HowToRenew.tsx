import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Button, Card, openLink, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';

/** For a server that takes no cards, whose operator extends each club by command. */
export function HowToRenew({ email }: { email: string | null }): ReactNode {
  const { id, name } = useClub();
  const subject = encodeURIComponent(`Renew ${name}`);
  const body = encodeURIComponent(`Please renew ${name} (reference ${id}).`);

  return (
    <Card>
      <Text variant="strong">How to renew</Text>
      <Text colour="muted" selectable>
        Card payments aren’t taken here. Ask {email ?? 'whoever runs this service'} to extend your
        club.
      </Text>
      {email !== null && (
        <Button
          kind="secondary"
          glyph={Mail}
          label="Ask by email"
          onPress={() => openLink(`mailto:${email}?subject=${subject}&body=${body}`)}
        />
      )}
    </Card>
  );
}
