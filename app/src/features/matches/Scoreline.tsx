import { nameSide } from '@league/contract';
import { describeGames, summarise, type Score } from '@league/rules';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { dotted, Icon, Row, SideAvatar, Stack, Text } from '../../ui';
import { PlayerLink } from '../profile/PlayerLink';
import { addressSide, CELL_OF, peopleOn, sidesInOrder, type Meeting } from './sides';

interface Props {
  meeting: Meeting;
  score: Score;
  /** Each side opens its player's page. Not for use inside something that can be tapped. */
  linked?: boolean;
}

/** A result: each side with the games that it won, then the games themselves. */
export function Scoreline({ meeting, score, linked }: Props): ReactNode {
  const { winner, won } = summarise(meeting.competition, score);
  const sides = sidesInOrder(meeting);
  const isWalkover = score.outcome === 'walkover';
  const concession =
    score.concededBy &&
    `${addressSide(meeting, score.concededBy)} ${isWalkover ? 'gave a walkover' : 'retired'}`;
  // A share of a total is already there in the large figures.
  const games = !meeting.competition.pointsTotal && describeGames(score.games, sides[0]);
  const note = dotted(games, concession, !winner && 'Draw');

  return (
    <Stack gap="sm">
      {sides.map((side) => {
        const people = peopleOn(meeting, side);
        const line = (
          <Row key={side}>
            <SideAvatar people={people} size={32} />
            <Text variant={side === winner ? 'strong' : 'body'} fill>
              {nameSide(people)}
            </Text>
            {isWalkover ? (
              side === winner && <Icon glyph={Check} colour="accent" />
            ) : (
              <Text variant="title" colour={side === winner ? 'accent' : 'muted'} figures>
                {won[CELL_OF[side]]}
              </Text>
            )}
          </Row>
        );
        return linked ? (
          <PlayerLink
            key={side}
            people={people}
            label={dotted(
              nameSide(people),
              !isWalkover && String(won[CELL_OF[side]]),
              side === winner && 'Winner',
            )}
          >
            {line}
          </PlayerLink>
        ) : (
          line
        );
      })}
      {note ? (
        // Apart, since a line of text may break at the dash within a game's score.
        <Row accessible wrap gap="none">
          {note.split(/(?<=, )/).map((part, index) => (
            <Text key={index} variant="small" colour="muted" figures>
              {part}
            </Text>
          ))}
        </Row>
      ) : null}
    </Stack>
  );
}
