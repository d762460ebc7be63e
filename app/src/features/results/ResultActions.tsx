import { api, type Match } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { usePendingResult } from '../../offline/useResultQueue';
import { Button, ConfirmSheet } from '../../ui';
import { ConfirmResultSheet } from './ConfirmResultSheet';

/** What the server says that the viewer may do with a match's result. */
export function ResultActions({ match }: { match: Match }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'confirm' | 'void' | null>(null);
  const close = (): void => setSheet(null);
  const voidResult = useWrite(api.voidResult, close);
  const { id, can, result } = match;
  const hasScore = Boolean(usePendingResult(id) ?? result);

  return (
    <>
      {can.dispute && <Button label="Confirm or dispute" onPress={() => setSheet('confirm')} />}
      {can.confirm && !can.dispute && (
        <Button label="Confirm result" onPress={() => setSheet('confirm')} />
      )}
      {can.enter && !can.confirm && !can.correct && (
        <Button
          kind={hasScore ? 'secondary' : 'primary'}
          label={hasScore ? 'Edit score' : 'Enter score'}
          onPress={() => navigation.navigate('ScoreEntry', { id })}
        />
      )}
      {can.correct && (
        <>
          <Button
            kind="secondary"
            label="Edit result"
            onPress={() => navigation.navigate('ScoreEntry', { id, as: 'admin' })}
          />
          <Button kind="danger" label="Void result" onPress={() => setSheet('void')} />
        </>
      )}
      {sheet === 'confirm' && result && (
        <ConfirmResultSheet match={match} result={result} onClose={close} />
      )}
      {sheet === 'void' && result && (
        <ConfirmSheet
          title="Void this result?"
          detail={`It stops counting${match.isChallenge ? ', and the challenge is closed' : '. If both sides are still entered, they can play again'}.`}
          action={{
            label: 'Void it',
            busy: voidResult.isPending,
            onPress: () => voidResult.mutate({ id, query: { entryId: result.entryId } }),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
