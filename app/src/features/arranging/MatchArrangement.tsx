import { api, type Match, type ProposedTimes } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { usePendingResult } from '../../offline/useResultQueue';
import { Button, Card, Stack, Text } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { AgreedTime } from './AgreedTime';
import { AnswerButtons } from './AnswerButtons';
import { useTimeNamer } from './useTimeNamer';

/** When the viewer's match is to be played, and the next step towards agreeing that. */
export function MatchArrangement({ match }: { match: Match }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { id, arrangement, scheduledAt, competition } = match;
  if (usePendingResult(id) || !arrangement || (competition.endDate ?? today) < today) return null;
  const { proposal } = arrangement;

  return (
    <>
      {scheduledAt ? <AgreedTime id={id} at={scheduledAt} /> : null}
      {proposal?.canAccept && (
        <Card>
          <Text variant="strong">{proposal.proposerName} proposes</Text>
          <AnswerButtons id={id} times={proposal.times} />
        </Card>
      )}
      {proposal?.canAccept === false && <AwaitedAnswer id={id} proposal={proposal} />}
      {!scheduledAt && !proposal && (
        <Button
          kind="secondary"
          glyph={CalendarPlus}
          label="Propose times"
          onPress={() => navigation.navigate('ProposeTimes', { id })}
        />
      )}
    </>
  );
}

function AwaitedAnswer({ id, proposal }: { id: string; proposal: ProposedTimes }): ReactNode {
  const nameTime = useTimeNamer();
  const withdraw = useWrite(api.dropProposedTimes);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" colour="muted">
          Proposed, and waiting for an answer
        </Text>
        {proposal.times.map((at) => (
          <Text key={at} variant="strong">
            {nameTime(at)}
          </Text>
        ))}
      </Stack>
      <Button
        compact
        kind="secondary"
        label="Withdraw times"
        busy={withdraw.isPending}
        onPress={() => withdraw.mutate({ id })}
      />
    </Card>
  );
}
