import { nameSide, type Match, type MatchResult } from '@league/contract';
import type { ReactNode } from 'react';
import { usePendingResult } from '../../offline/useResultQueue';
import { Badge, Card, nameDay, nameDeadline, Notice, Row, SideAvatar, Text } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { PlayerLink } from '../profile/PlayerLink';
import { AcceptScoreButton } from '../results/AcceptScoreButton';
import { AutoConfirmTime } from '../results/AutoConfirmTime';
import { Scoreline } from './Scoreline';
import { peopleOn, reporterOf, sidesInOrder } from './sides';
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
        {result && <AcceptScoreButton match={match} claim={result} />}
      </Card>
      {counterResult && (
        <Card>
          <Claimant match={match} result={counterResult} />
          <Scoreline meeting={match} score={counterResult} />
          <AcceptScoreButton match={match} claim={counterResult} />
        </Card>
      )}
      {disputeReason ? (
        <Notice
          tone="warning"
          title={match.can.correct ? 'This is for you to settle' : 'An admin will settle this'}
          detail={disputeReason}
        />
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
  return (
    <Text variant="label" colour="muted">
      {reporterOf(match, result)?.name} says
    </Text>
  );
}
