import { api, nameSide, type EntryDecision, type EntryRequest } from '@league/contract';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import { Button, Card, ConfirmSheet, IconButton, PagedList, Row, Screen } from '../../ui';
import { SideAvatar, Stack, Text, type ButtonProps } from '../../ui';
import { useClub } from '../clubs/currentClub';

export function EntryRequestsScreen(): ReactNode {
  const club = useClub();
  const requests = usePagedRead(api.listEntryRequests, { id: club.id });
  const [declining, setDeclining] = useState<EntryRequest | null>(null);
  const decide = useWrite(api.decideEntryRequest, () => setDeclining(null));
  const sending = decide.isPending ? decide.variables.body : null;

  function button(
    { id, members }: EntryRequest,
    decision: EntryDecision,
    label: string,
  ): ButtonProps {
    return {
      label,
      spokenLabel: `${label}: ${nameSide(members)}`,
      busy: sending?.requestId === id && sending.decision === decision,
      onPress: () => decide.mutate({ id: club.id, body: { requestId: id, decision } }),
    };
  }

  return (
    <Screen title="Entry requests" fixed>
      <PagedList
        read={requests}
        empty={{
          glyph: ClipboardPen,
          title: 'Nobody is waiting',
          detail: 'Members who ask to enter a competition appear here.',
        }}
        renderItem={(request) => (
          <Card>
            <Row>
              <SideAvatar people={request.members} size={40} />
              <Stack gap="none" fill>
                <Text variant="strong">{nameSide(request.members)}</Text>
                <Text variant="small" colour="muted">
                  {request.competitionName}
                </Text>
              </Stack>
              <IconButton
                label={`Decline ${nameSide(request.members)}`}
                glyph={X}
                colour="muted"
                onPress={() => setDeclining(request)}
              />
            </Row>
            <Row wrap gap="sm">
              <Button
                compact
                fill
                kind={request.canWait ? 'secondary' : 'primary'}
                {...button(request, 'now', 'Add now')}
              />
              {request.canWait && (
                <Button compact fill {...button(request, 'nextPeriod', 'Add next period')} />
              )}
            </Row>
          </Card>
        )}
      />
      {declining && (
        <ConfirmSheet
          title={`Decline ${nameSide(declining.members)}?`}
          detail="They will be told, and can ask again."
          action={button(declining, 'decline', 'Decline')}
          onClose={() => setDeclining(null)}
        />
      )}
    </Screen>
  );
}
