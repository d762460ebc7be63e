import type { PlayerProfile } from '@league/contract';
import type { ReactNode } from 'react';
import { Card, Divider, roomFor, Row, Stack, Text, TOUCH } from '../../ui';
import { useClub } from '../clubs/currentClub';

const STANDINGS: Record<PlayerProfile['standing'], string> = {
  admin: 'Admin of',
  member: 'Member of',
  guest: 'Guest at',
  left: 'No longer at',
  deleted: 'Once played at',
};

interface Props {
  player: Pick<PlayerProfile, 'name' | 'standing'>;
  photo: ReactNode;
  action?: ReactNode;
  /** Their record. */
  children: ReactNode;
}

/** Who someone is and how they have played, on Profile and on their page alike. */
export function PlayerSummary({ player, photo, action, children }: Props): ReactNode {
  const club = useClub();
  return (
    <Card gap="lg">
      <Row wrap>
        {photo}
        <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: roomFor(player.name) + TOUCH }}>
          <Stack gap="none" fill>
            <Text variant="heading" role="heading" aria-level={2}>
              {player.name}
            </Text>
            <Text variant="small" colour="muted">
              {STANDINGS[player.standing]} {club.name}
            </Text>
          </Stack>
          {action}
        </Row>
      </Row>
      <Divider />
      {children}
    </Card>
  );
}
