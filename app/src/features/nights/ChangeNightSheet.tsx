import { api, nightChanges, type Night } from '@league/contract';
import type { ReactNode } from 'react';
import { useCheckedForm, useSend } from '../../api';
import { Sheet, SubmitButton } from '../../ui';
import { NightFields } from './NightFields';

interface Props {
  night: Night;
  onClose: () => void;
}

export function ChangeNightSheet({ night, onClose }: Props): ReactNode {
  const send = useSend();
  const { id, competition, pairing, courts, pointsTotal } = night;
  const form = useCheckedForm(
    nightChanges,
    { name: competition.name, pairing, courts, pointsTotal },
    (body) => send(api.changeNight, { id, body }).then(onClose),
  );
  return (
    <Sheet title="Change the night" isUnsaved={form.isUnsaved} onClose={onClose}>
      <NightFields control={form.control} />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
