import { api, type Competition } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { Button, count, Loaded, Notice, Sheet, Text } from '../../ui';

interface Props {
  competition: Pick<Competition, 'id' | 'name'>;
  onClose: () => void;
}

export function ClosePeriodSheet({ competition: { id, name }, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const looseEnds = useRead(api.getLooseEnds, { id });
  const close = useWrite(api.closePeriod, (draft) => {
    onClose();
    navigation.navigate('Competition', { id: draft.id });
  });

  return (
    <Sheet title={`Close this period of ${name}?`} onClose={onClose}>
      <Text colour="muted">
        The tables as they stand decide who goes up and down. You check the new boxes before anyone
        else sees them.
      </Text>
      <Loaded read={looseEnds}>
        {({ unplayed, unconfirmed }) => (
          <>
            {unconfirmed > 0 && (
              <Notice
                tone="warning"
                title={`${count(unconfirmed, 'result')} not yet confirmed`}
                detail="A result that is confirmed after closing moves nobody."
              />
            )}
            {unplayed > 0 && <Notice title={`${count(unplayed, 'match', 'matches')} unplayed`} />}
            <Button
              label="Close and propose boxes"
              busy={close.isPending}
              onPress={() => close.mutate({ id })}
            />
          </>
        )}
      </Loaded>
      <Button kind="plain" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
