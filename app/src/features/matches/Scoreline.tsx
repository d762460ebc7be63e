import { nameSide } from '@league/contract';
import { describeGames, summarise, type Score } from '@league/rules';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { dotted, Icon, Row, SideAvatar, Stack, Text } from '../../ui';
import { addressSide, CELL_OF, peopleOn, sidesInOrder, type Meeting } from './sides';

/** A result: each side with the games that it won, then the games themselves. */
export function Scoreline({ meeting, score }: { meeting: Meeting; score: Score }): ReactNode {
  const { winner, won } = summarise(meeting.competition, score);
  const sides = sidesInOrder(meeting);
  const isWalkover = score.outcome === 'walkover';
  const concession =
    score.concededBy &&
    `${addressSide(meeting, score.concededBy)} ${isWalkover ? 'gave a walkover' : 'retired'}`;

  return (
    <Stack gap="sm">
      {sides.map((side) => (
        <Row key={side}>
          <SideAvatar people={peopleOn(meeting, side)} size={32} />
          <Text variant={side === winner ? 'strong' : 'body'} fill>
            {nameSide(peopleOn(meeting, side))}
          </Text>
          {isWalkover ? (
            side === winner && <Icon glyph={Check} colour="accent" />
          ) : (
            <Text variant="title" colour={side === winner ? 'accent' : 'muted'} figures>
              {won[CELL_OF[side]]}
            </Text>
          )}
        </Row>
      ))}
      <Text variant="small" colour="muted" figures>
        {dotted(describeGames(score.games, sides[0]), concession)}
      </Text>
    </Stack>
  );
}
