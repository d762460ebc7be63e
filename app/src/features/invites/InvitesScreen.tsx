import { api, type Invite } from '@league/contract';
import { dayIn } from '@league/rules';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { newId, usePagedRead, useWrite } from '../../api';
import {
  Button,
  Chips,
  count,
  dotted,
  ListRow,
  nameFullDay,
  PagedList,
  RowGroup,
  Screen,
} from '../../ui';
import { useClub } from '../clubs/currentClub';
import { InviteSheet } from './InviteSheet';

const LIFETIMES = [
  { value: null, label: 'No expiry' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

export function InvitesScreen(): ReactNode {
  const { id, timeZone } = useClub();
  const [validForDays, setValidForDays] = useState<number | null>(null);
  const [shown, setShown] = useState<Invite | null>(null);
  const invites = usePagedRead(api.listInvites, { id });
  const [draftId, setDraftId] = useState(newId);
  const create = useWrite(api.createInvite, (invite) => {
    setShown(invite);
    setDraftId(newId());
  });

  return (
    <Screen
      title="Invites"
      fixed
      footer={
        <>
          <Chips
            label="How long a new invite lasts"
            options={LIFETIMES}
            value={validForDays}
            onChange={setValidForDays}
          />
          <Button
            label="Create invite"
            glyph={Plus}
            busy={create.isPending}
            onPress={() => create.mutate({ id, body: { validForDays, draftId } })}
          />
        </>
      }
    >
      <PagedList
        joined
        read={invites}
        empty={{
          glyph: QrCode,
          title: 'No invites yet',
          detail: 'One code does for the whole club. You approve each person who uses it.',
        }}
        renderItem={(invite) => (
          <RowGroup>
            <ListRow
              glyph={QrCode}
              title={invite.code}
              detail={dotted(describeLife(invite, timeZone), `Used ${count(invite.uses, 'time')}`)}
              onPress={invite.status === 'open' ? () => setShown(invite) : undefined}
            />
          </RowGroup>
        )}
      />
      {shown && <InviteSheet invite={shown} onClose={() => setShown(null)} />}
    </Screen>
  );
}

function describeLife({ status, expiresAt }: Invite, timeZone: string): string {
  if (status !== 'open') return status === 'revoked' ? 'Revoked' : 'Expired';
  return expiresAt ? `Until ${nameFullDay(dayIn(timeZone, new Date(expiresAt)))}` : 'Open';
}
