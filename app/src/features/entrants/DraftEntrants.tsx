import { api, nameSide, type Competition, type Entrant } from '@league/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { usePagedRead, useWrite } from '../../api';
import {
  IconButton,
  ListRow,
  Notice,
  PagedList,
  Row,
  RowGroup,
  Section,
  Stack,
  Text,
} from '../../ui';

/** A draft's seeding, laid out as the boxes that it would make. */
export function DraftEntrants({ competition }: { competition: Competition }): ReactNode {
  const entrants = usePagedRead(api.listEntrants, { id: competition.id });
  const reseed = useWrite(api.seedEntrant);
  const remove = useWrite(api.withdrawEntrant);

  function actionsFor({ id, seed, members }: Entrant): ReactNode {
    const name = nameSide(members);
    return (
      <Row gap="none">
        <IconButton
          label={`Move ${name} up`}
          glyph={ArrowUp}
          disabled={seed === 1}
          onPress={() => reseed.mutate({ id, body: { seed: seed - 1 } })}
        />
        <IconButton
          label={`Move ${name} down`}
          glyph={ArrowDown}
          disabled={seed === competition.entrantCount}
          onPress={() => reseed.mutate({ id, body: { seed: seed + 1 } })}
        />
        <IconButton
          label={`Remove ${name}`}
          glyph={X}
          colour="muted"
          onPress={() => remove.mutate({ id })}
        />
      </Row>
    );
  }

  return (
    <PagedList
      read={entrants}
      header={
        competition.entrantCount > 0 && (
          <Notice title="Draft: only admins can see this" detail="Put the strongest at the top." />
        )
      }
      empty={{
        glyph: Users,
        title: 'No players yet',
        detail: 'Add players, then put them in order.',
      }}
      renderItem={(entrant, previous) => (
        <Stack gap="sm">
          {competition.type === 'box' && entrant.box !== previous?.box && (
            <Section title={`Box ${entrant.box}`} />
          )}
          <RowGroup>
            <ListRow
              leading={
                <Text colour="muted" figures>
                  {entrant.seed}
                </Text>
              }
              title={nameSide(entrant.members)}
              actions={actionsFor(entrant)}
            />
          </RowGroup>
        </Stack>
      )}
    />
  );
}
