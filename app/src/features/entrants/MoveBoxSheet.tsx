import { api, nameSide, type Competition, type Entrant } from '@league/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWrite } from '../../api';
import { Button, Sheet, Text } from '../../ui';
import { BoxChoice } from '../competitions/BoxChoice';

interface Props {
  competition: Competition;
  entrant: Entrant;
  onClose: () => void;
}

export function MoveBoxSheet({ competition, entrant, onClose }: Props): ReactNode {
  const { boxCount, status } = competition;
  const move = useWrite(api.moveEntrant, onClose);
  const moveTo = (box: number): void => move.mutate({ id: entrant.id, body: { box, boxCount } });

  return (
    <Sheet title={`Move ${nameSide(entrant.members)}`} onClose={onClose}>
      <Text colour="muted">
        {status === 'draft'
          ? 'Everyone else stays in their box.'
          : 'They get new fixtures there. Matches already played stay in History, and still count for their opponents.'}
      </Text>
      <BoxChoice boxCount={boxCount} box={entrant.box} onChoose={moveTo} />
      <Button
        kind="secondary"
        glyph={Plus}
        label="New bottom box"
        disabled={move.isPending}
        onPress={() => moveTo(boxCount + 1)}
      />
    </Sheet>
  );
}
