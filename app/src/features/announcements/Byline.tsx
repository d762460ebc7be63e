import { nameSport, type Announcement } from '@league/contract';
import { dayIn } from '@league/rules';
import type { ReactNode } from 'react';
import { dotted, nameDay, Text } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';

interface Props {
  announcement: Announcement;
  withAuthor?: boolean;
}

export function Byline({ announcement, withAuthor }: Props): ReactNode {
  const { authorName, createdAt, editedAt, targetSports } = announcement;
  const day = nameDay(dayIn(useClub().timeZone, new Date(createdAt)), useToday());
  const audience = targetSports.map(nameSport).join(', ') || 'All members';
  return (
    <Text variant="small" colour="muted">
      {dotted(withAuthor && authorName, day, audience, editedAt && 'Edited')}
    </Text>
  );
}
