import { api, CONTACT_WAYS, type Contact, type Match } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { Avatar, Button, Card, ListRow, openLink, Row, RowGroup, Stack, Text } from '../../ui';
import { linkTo, WAYS } from './ways';

/** How to reach the other players in the viewer's match. */
export function MatchContacts({ match: { id, arrangement } }: { match: Match }): ReactNode {
  const navigation = useNavigation();
  const { data } = useRead(api.listContacts, { id }, { enabled: Boolean(arrangement) });
  if (!arrangement || !data) return null;

  return (
    <>
      {data.contacts.map((contact) => (
        <ContactCard key={contact.person.id} {...contact} />
      ))}
      {!data.isMineShared && (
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
        <Avatar person={person} />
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
