import { nameSide, type Match, type MatchResult } from '@league/contract';
import type { ReactNode } from 'react';
import { usePendingResult } from '../../offline/useResultQueue';
import { Badge, Card, nameDay, nameDeadline, Notice, Row, SideAvatar, Text } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { PlayerLink } from '../profile/PlayerLink';
import { AutoConfirmTime } from '../results/AutoConfirmTime';
import { Scoreline } from './Scoreline';
import { peopleOn, sidesInOrder } from './sides';
import { STATUS_BADGES } from './statusBadges';

export function MatchSummary({ match }: { match: Match }): ReactNode {
  const today = useToday();
  const pending = usePendingResult(match.id);
  const { result, counterResult, disputeReason } = match;
  const status = match.isChallenge && match.status === 'void' ? 'closed' : match.status;
  const dueOn = status === 'closed' ? null : match.dueOn;
  const score = pending?.entry ?? result;

  return (
    <>
      <Card>
        <Row wrap>
          <Badge {...STATUS_BADGES[pending ? 'pendingUpload' : status]} />
          <Text variant="small" colour="muted">
            {score?.playedOn ? nameDay(score.playedOn, today) : dueOn && nameDeadline(dueOn, today)}
          </Text>
        </Row>
        {result && counterResult && <Claimant match={match} result={result} />}
        {score ? <Scoreline meeting={match} score={score} linked /> : <Players match={match} />}
        <AutoConfirmTime match={match} />
      </Card>
      {counterResult && (
        <Card>
          <Claimant match={match} result={counterResult} />
          <Scoreline meeting={match} score={counterResult} />
        </Card>
      )}
      {disputeReason ? (
        <Notice tone="warning" title="An admin will settle this" detail={disputeReason} />
      ) : null}
    </>
  );
}

function Players({ match }: { match: Match }): ReactNode {
  return sidesInOrder(match).map((side) => (
    <PlayerLink key={side} people={peopleOn(match, side)}>
      <Row>
        <SideAvatar people={peopleOn(match, side)} />
        <Text variant="strong">{nameSide(peopleOn(match, side))}</Text>
      </Row>
    </PlayerLink>
  ));
}

function Claimant({ match, result }: { match: Match; result: MatchResult }): ReactNode {
  const reporter = [...match.sideA, ...match.sideB].find(({ id }) => id === result.enteredBy);
  return (
    <Text variant="label" colour="muted">
      {reporter?.name} says
    </Text>
  );
}
