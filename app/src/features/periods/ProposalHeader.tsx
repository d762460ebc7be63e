import { api, nameSide, type Absentee, type Competition } from '@league/contract';
import type { ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import { Button, itemsOf, ListRow, Notice, RowGroup, Section } from '../../ui';
import { describeDates } from './wording';

const ABSENCES: Record<Absentee['reason'], string> = {
  sittingOut: 'Sitting out, and back after this period',
  idle: 'Played nothing for two periods',
};

/** Heads the draft of a later period: when it runs, and who has no place in it. */
export function ProposalHeader({ competition }: { competition: Competition }): ReactNode {
  const read = usePagedRead(api.listAbsentees, { id: competition.id });
  const restore = useWrite(api.restoreAbsentee);
  const absentees = itemsOf(read.data);

  return (
    <>
      <Notice
        title="Proposed: only admins can see this"
        detail={`${describeDates(competition)}. Move anyone with the arrows, or tap a name.`}
      />
      {absentees.length > 0 && (
        <Section title="Left out">
          <RowGroup>
            {absentees.map(({ id, members, reason }) => (
              <ListRow
                key={id}
                title={nameSide(members)}
                detail={ABSENCES[reason]}
                actions={
                  <Button
                    compact
                    kind="secondary"
                    label="Put back"
                    spokenLabel={`Put back ${nameSide(members)}`}
                    busy={restore.isPending && restore.variables.id === id}
                    onPress={() => restore.mutate({ id })}
                  />
                }
              />
            ))}
          </RowGroup>
          {read.hasNextPage && (
            <Button kind="plain" label="Show more" onPress={() => void read.fetchNextPage()} />
          )}
        </Section>
      )}
    </>
  );
}
