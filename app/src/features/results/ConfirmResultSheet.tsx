import { api, type Body, type Match, type MatchResult } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCheckedForm, useSend, type CheckedForm } from '../../api';
import { Button, Card, Chips, Sheet, showToast, SubmitButton, TextField } from '../../ui';
import { Scoreline } from '../matches/Scoreline';
import { useConfirmResult } from './useConfirmResult';

const READY_REASONS = ['The score is wrong', 'The winner is wrong', "We haven't played"].map(
  (label) => ({ label, value: label }),
);

interface Props {
  match: Match;
  result: MatchResult;
  startsDisputing?: boolean;
  onClose: () => void;
}

export function ConfirmResultSheet({
  match,
  result,
  startsDisputing = false,
  onClose,
}: Props): ReactNode {
  const [isDisputing, setDisputing] = useState(startsDisputing);
  const confirm = useConfirmResult(onClose);
  const send = useSend();
  const form = useCheckedForm(api.disputeResult.body, { reason: '' }, async ({ reason }) => {
    await send(api.disputeResult, { id: match.id, body: { reason, entryId: result.entryId } });
    showToast('Sent to an admin to settle');
    onClose();
  });

  return (
    <Sheet
      title={isDisputing ? "What's wrong?" : 'Is this right?'}
      isUnsaved={form.isUnsaved}
      onClose={onClose}
    >
      <Card>
        <Scoreline meeting={match} score={result} />
      </Card>
      {isDisputing ? (
        <DisputeForm form={form} />
      ) : (
        <>
          <Button
            label="Confirm"
            busy={confirm.isPending}
            onPress={() => confirm.mutate({ id: match.id, body: { entryId: result.entryId } })}
          />
          {match.can.dispute && (
            <Button kind="secondary" label="Dispute" onPress={() => setDisputing(true)} />
          )}
        </>
      )}
    </Sheet>
  );
}

function DisputeForm({ form }: { form: CheckedForm<Body<typeof api.disputeResult>> }): ReactNode {
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <>
      <Chips
        label="Common reasons"
        options={READY_REASONS}
        value={reason}
        onChange={(ready) => form.setValue('reason', ready, { shouldValidate: true })}
      />
      <TextField control={form.control} name="reason" label="Reason" />
      <SubmitButton form={form} label="Send dispute" />
    </>
  );
}
