import { CONTACT_WAYS, type api, type Contact, type Reply } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Button, Card, ListRow, openLink, Row, RowGroup, SideAvatar, Stack, Text } from '../../ui';
import { linkTo, WAYS } from './ways';

/** How to reach the other players in the viewer's match. */
export function MatchContacts({
  contacts,
  isMineShared,
}: Reply<typeof api.listContacts>): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      {contacts.map((contact) => (
        <ContactCard key={contact.person.id} {...contact} />
      ))}
      {!isMineShared && (
        <RowGroup>
          <ListRow
            glyph={Phone}
            title="Share your number"
            detail="So that your opponents can reach you"
            onPress={() => navigation.navigate('PhoneNumber')}
          />
        </RowGroup>
      )}
    </>
  );
}

function ContactCard({ person, number, ways }: Contact): ReactNode {
  return (
    <Card>
      <Row>
        <SideAvatar people={[person]} />
        <Stack gap="none" fill>
          <Text variant="strong">{person.name}</Text>
          <Text variant="small" colour="muted" selectable>
            {number}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        {CONTACT_WAYS.filter((way) => ways.includes(way)).map((way) => (
          <Button
            key={way}
            compact
            fill
            kind="secondary"
            glyph={WAYS[way].glyph}
            label={WAYS[way].label}
            spokenLabel={`${WAYS[way].label} ${person.name}`}
            onPress={() => openLink(linkTo(way, number))}
          />
        ))}
      </Row>
    </Card>
  );
}
