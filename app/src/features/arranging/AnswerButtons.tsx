import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, Row, showToast, Stack } from '../../ui';
import { useTimeNamer } from './useTimeNamer';

/** One tap accepts a time that the other side proposed. */
export function AnswerButtons({ id, times }: { id: string; times: string[] }): ReactNode {
  const navigation = useNavigation();
  const nameTime = useTimeNamer();
  const accept = useWrite(api.acceptTime, () => showToast('Match arranged'));
  const decline = useWrite(api.dropProposedTimes, () => showToast('Times declined'));

  return (
    <Stack gap="sm">
      {times.map((at) => (
        <Button
          key={at}
          compact
          kind="secondary"
          label={`Accept ${nameTime(at)}`}
          busy={accept.isPending && accept.variables.body.at === at}
          onPress={() => accept.mutate({ id, body: { at } })}
        />
      ))}
      <Row wrap gap="sm">
        <Button
          compact
          fill
          kind="plain"
          label="Can't make it"
          busy={decline.isPending}
          onPress={() => decline.mutate({ id })}
        />
        <Button
          compact
          fill
          kind="plain"
          label="Other times"
          onPress={() => navigation.navigate('ProposeTimes', { id })}
        />
      </Row>
    </Stack>
  );
}
