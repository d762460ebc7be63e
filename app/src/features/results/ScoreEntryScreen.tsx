import { isSubscribed, type Match } from '@league/contract';
import { describeFault, describeGames } from '@league/rules';
import type { StaticScreenProps } from '@react-navigation/native';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useConnection } from '../../offline/connection';
import { usePendingResult } from '../../offline/useResultQueue';
import type { PickedPicture } from '../../ports/photoPicker';
import {
  Button,
  DiscardGuard,
  FailureNotice,
  IconButton,
  isCramped,
  Notice,
  NotLoaded,
  Screen,
  showToast,
  useGoBack,
} from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';
import { describeVerdict, sidesInOrder } from '../matches/sides';
import { useMatch } from '../matches/useMatch';
import { ResultPhotoField } from '../photos/ResultPhotoField';
import { InactiveNotice } from '../subscription/InactiveNotice';
import { OutcomeFields } from './OutcomeFields';
import { ScoreCells } from './ScoreCells';
import { ScorePad } from './ScorePad';
import { ShareEntry } from './ShareEntry';
import { useScoreForm, type ScoreForm } from './useScoreForm';
import { useSubmitScore } from './useSubmitScore';

export function ScoreEntryScreen({
  route: { params },
}: StaticScreenProps<{ id: string; as?: 'admin' }>): ReactNode {
  const read = useMatch(params.id);
  const isOpen = isSubscribed(useClub());
  const match = isOpen ? read.data?.match : undefined;
  const total = match?.competition.pointsTotal;
  if (total) return <ShareEntry match={match} total={total} />;
  if (match)
    return <ScoreEntry key={match.id} match={match} isCorrection={params.as === 'admin'} />;
  return (
    <Screen title="Enter score">{isOpen ? <NotLoaded read={read} /> : <InactiveNotice />}</Screen>
  );
}

function ScoreEntry({ match, isCorrection }: { match: Match; isCorrection: boolean }): ReactNode {
  const earlier = usePendingResult(match.id)?.entry ?? match.result;
  const form = useScoreForm(match.competition, useToday(), earlier);
  const [picture, setPicture] = useState<PickedPicture | null>(null);
  // A save can be done before its own state has reached the screen.
  const [isSubmitted, setSubmitted] = useState(false);
  const goBack = useGoBack();
  const submit = useSubmitScore(match, {
    isCorrection,
    picture,
    onDone() {
      const { isReachable } = useConnection.getState();
      showToast(isReachable ? 'Score saved' : 'Saved. It will send when you have signal');
      goBack();
    },
  });
  const { finished, fault, next, rows } = form;
  const hasGames = form.outcome !== 'walkover';
  const undo = { glyph: Undo, label: 'Undo', onPress: form.undo };

  return (
    <Screen
      title={isCorrection ? 'Edit result' : 'Enter score'}
      subtitle={match.competition.name}
      steady
      action={
        hasGames &&
        rows.some(({ a, b }) => Boolean(a) || Boolean(b)) &&
        (isCramped() ? (
          <IconButton {...undo} colour="accent" />
        ) : (
          <Button {...undo} compact kind="plain" />
        ))
      }
      footer={
        <>
          {fault && <Notice tone="danger" title={describeFault(match.competition, fault)} />}
          <FailureNotice failure={submit.error} />
          <Button
            label={readBack(match, form)}
            disabled={!finished}
            busy={submit.isPending || submit.isSuccess}
            onPress={() => {
              setSubmitted(true);
              if (finished) submit.mutate(finished);
            }}
          />
        </>
      }
    >
      {hasGames && <ScoreCells meeting={match} form={form} />}
      {hasGames && next && <ScorePad meeting={match} {...next} onPick={form.setGame} />}
      <OutcomeFields meeting={match} form={form} />
      <ResultPhotoField picture={picture} onChange={setPicture} />
      <DiscardGuard when={form.isChanged && (!isSubmitted || submit.isError)} />
    </Screen>
  );
}

function readBack(match: Match, { finished, won }: ScoreForm): string {
  if (finished) return `Submit: ${describeVerdict(match, finished)}`;
  // Large text puts the scoreboard out of sight of the pad.
  const showsProgress = isCramped() && won.a + won.b > 0;
  return showsProgress ? `${describeGames([won], sidesInOrder(match)[0])} so far` : 'Submit';
}
