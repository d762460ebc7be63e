import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, Card, ConfirmSheet, Icon, isCramped, Row, Stack, Text } from '../../ui';
import { useTimeNamer } from './useTimeNamer';

export function AgreedTime({ id, at }: { id: string; at: string }): ReactNode {
  const navigation = useNavigation();
  const nameTime = useTimeNamer();
  const [isCallingOff, setCallingOff] = useState(false);
  const close = (): void => setCallingOff(false);
  const cancel = useWrite(api.cancelTime, close);

  return (
    <Card>
      <Row>
        {!isCramped() && <Icon glyph={CalendarCheck} colour="accent" size={28} />}
        <Stack gap="none" fill>
          <Text variant="heading">{nameTime(at)}</Text>
          <Text variant="small" colour="muted">
            Agreed. This doesn't book a court.
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        <Button compact fill kind="plain" label="Call off" onPress={() => setCallingOff(true)} />
        <Button
          compact
          fill
          kind="secondary"
          label="Rearrange"
          onPress={() => navigation.navigate('ProposeTimes', { id })}
        />
      </Row>
      {isCallingOff && (
        <ConfirmSheet
          title="Call off this time?"
          detail="The other players are told. The match is still to be played."
          action={{
            label: 'Call it off',
            busy: cancel.isPending,
            onPress: () => cancel.mutate({ id }),
          }}
          onClose={close}
        />
      )}
    </Card>
  );
}
