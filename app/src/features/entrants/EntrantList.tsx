import { api, entrantNoun, fewestEntrants } from '@league/contract';
import type { Competition, Entrant } from '@league/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePagedRead } from '../../api';
import { count, itemsOf, Notice, PagedList, RowGroup, Section, Stack } from '../../ui';

interface Props {
  competition: Competition;
  header?: ReactNode;
  renderRow: (entrant: Entrant) => ReactNode;
}

/** A competition's entrants, box by box, with a warning on any box that is too small to play. */
export function EntrantList({ competition, header, renderRow }: Props): ReactNode {
  const entrants = usePagedRead(api.listEntrants, { id: competition.id });
  const loaded = itemsOf(entrants.data);
  const fewest = fewestEntrants(competition);

  function isTooSmall(box: number): boolean {
    const mayHaveMore = entrants.hasNextPage && loaded.at(-1)?.box === box;
    return !mayHaveMore && loaded.filter((entrant) => entrant.box === box).length < fewest;
  }

  return (
    <PagedList
      read={entrants}
      header={header}
      empty={{ glyph: Users, title: 'No players yet', detail: 'Tap Add players to choose them.' }}
      renderItem={(entrant, previous) => (
        <Stack gap="sm">
          {competition.type === 'box' && entrant.box !== previous?.box && (
            <Section title={`Box ${entrant.box}`}>
              {isTooSmall(entrant.box) && (
                <Notice
                  tone="warning"
                  title={`This box needs ${count(fewest, entrantNoun(competition))} to play`}
                />
              )}
            </Section>
          )}
          <RowGroup>{renderRow(entrant)}</RowGroup>
        </Stack>
      )}
    />
  );
}
