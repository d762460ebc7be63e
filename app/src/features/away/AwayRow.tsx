import { api, describeAway, fields, type Away } from '@league/contract';
import { addDays } from '@league/rules';
import Plane from 'lucide-react-native/icons/plane';
import { useState, type ReactNode } from 'react';
import { useCheckedForm, useRead, useSend, useWrite } from '../../api';
import { Button, DateField, ListRow, Sheet, SubmitButton, Text } from '../../ui';
import { useClub, useToday } from '../clubs/currentClub';

const lastDayAway = fields.record({ until: fields.day() });

export function AwayRow(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const until = useRead(api.getAway, { id: useClub().id }).data?.until ?? null;

  return (
    <>
      <ListRow
        glyph={Plane}
        title={until ? describeAway(until) : 'Away or injured?'}
        detail={until ? 'Nobody can challenge you' : 'Pause challenges until you are back'}
        onPress={() => setOpen(true)}
      />

      {isOpen && <AwaySheet until={until} onClose={() => setOpen(false)} />}
    </>
  );
}

function AwaySheet({ until, onClose }: Away & { onClose: () => void }): ReactNode {
  const { id } = useClub();
  const today = useToday();
  const send = useSend();
  const comeBack = useWrite(api.setAway, onClose);
  const form = useCheckedForm(lastDayAway, { until: until ?? addDays(today, 7) }, async (body) => {
    await send(api.setAway, { id, body });
    onClose();
  });

  return (
    <Sheet title="Time away" onClose={onClose}>
      <Text colour="muted">
        While you are away, you can't challenge or be challenged on this club's ladders. A challenge
        that is already open still stands.
      </Text>
      <DateField control={form.control} name="until" label="Last day away" />
      <SubmitButton form={form} label={until ? 'Change the day' : 'Mark me away'} />
      {until && (
        <Button
          kind="secondary"
          label="I'm back"
          busy={comeBack.isPending}
          onPress={() => comeBack.mutate({ id, body: { until: null } })}
        />
      )}
    </Sheet>
  );
}
