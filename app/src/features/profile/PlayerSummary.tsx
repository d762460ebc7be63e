import type { PlayerProfile } from '@league/contract';
import type { ReactNode } from 'react';
import { Card, Divider, Row, Stack, Text } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { SportRecords } from './SportRecords';
import { Totals } from './Totals';

const STANDINGS: Record<PlayerProfile['standing'], string> = {
  admin: 'Admin of',
  member: 'Member of',
  left: 'No longer at',
  deleted: 'Once played at',
};

interface Props {
  player: PlayerProfile;
  photo: ReactNode;
  action?: ReactNode;
}

/** Who someone is and how they have played, on Profile and on their page alike. */
export function PlayerSummary({ player, photo, action }: Props): ReactNode {
  const club = useClub();
  return (
    <Card gap="lg">
      <Row>
        {photo}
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
      <Divider />
      <Totals sports={player.sports} />
      <Divider />
      <SportRecords sports={player.sports} />
    </Card>
  );
}
