import { api, nameSide, type Competition } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api';
import { Button, ListRow, Notice, RowGroup } from '../../ui';

/** For a member who has no place in a competition: the way in, and how far along it they are. */
export function EntryPrompt({ competition }: { competition: Competition }): ReactNode {
  const navigation = useNavigation();
  const { id, format, canManage } = competition;
  const entry = useRead(api.getMyEntry, { id }).data;
  const ask = useWrite(api.askToEnter);
  const cancel = useWrite(api.cancelEntryRequest);

  function askToEnter(): void {
    if (format === 'doublesFixed') navigation.navigate('ChoosePartner', { id });
    else ask.mutate({ id, body: {} });
  }

  if (entry?.isSittingOut) return <Notice title="You're sitting out this period" />;
  if (entry?.request) {
    const { members, isApproved } = entry.request;
    return (
      <RowGroup>
        <ListRow
          title={isApproved ? "You're in from the next period" : "You've asked to enter"}
          detail={members.length > 1 ? nameSide(members) : undefined}
          actions={
            <Button
              compact
              kind="plain"
              label="Cancel"
              spokenLabel="Cancel your entry"
              busy={cancel.isPending}
              onPress={() => cancel.mutate({ id })}
            />
          }
        />
      </RowGroup>
    );
  }
  // An admin has Add players.
  if (!entry?.can.ask || canManage) return null;
  return <Button compact label="Ask to enter" busy={ask.isPending} onPress={askToEnter} />;
}
