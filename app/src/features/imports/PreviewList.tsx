import { FATES, type Fate, type ImportPreview, type ImportRow } from '@league/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Badge, count, Divider, dotted, listRoom, Notice, Row, space, Stack, Text } from '../../ui';
import type { BadgeProps } from '../../ui';

const BADGES: Record<Fate, BadgeProps> = {
  fault: { label: 'To fix', tone: 'danger' },
  skip: { label: 'Left out', tone: 'warning' },
  add: { label: 'New', tone: 'good' },
  known: { label: 'Member' },
};

/** Every row's fate, with those that need a look first. */
export function PreviewList({ preview }: { preview: ImportPreview }): ReactNode {
  return (
    <Stack style={listRoom}>
      <FlashList
        nestedScrollEnabled
        data={FATES.flatMap((fate) => preview.rows.filter((row) => row.fate === fate))}
        ListHeaderComponent={<Summary {...preview} />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <PreviewRow row={item} layout={preview.layout} />}
      />
    </Stack>
  );
}

function Summary({ rows, notes, layout }: ImportPreview): ReactNode {
  const places = new Set(rows.flatMap(({ place }) => place ?? [])).size;
  const total = (fate: Fate): number => rows.filter((row) => row.fate === fate).length;
  return (
    <Stack gap="sm" style={{ paddingBottom: space.sm }}>
      {total('fault') > 0 ? (
        <Notice
          tone="danger"
          title={`${count(total('fault'), 'row')} to fix`}
          detail="Nothing is imported until every row is right."
        />
      ) : (
        <Notice
          tone="good"
          title={dotted(
            total('add') > 0 ? count(total('add'), 'new member') : 'Nobody new',
            total('known') > 0 && `${total('known')} already here`,
            total('skip') > 0 && `${total('skip')} left out`,
            layout === 'box' && count(places, 'box', 'boxes'),
            layout === 'ladder' && count(places, 'rung'),
          )}
          detail={
            total('add') > 0
              ? 'They can play under their names at once, and keep their results when they join.'
              : undefined
          }
        />
      )}
      {notes.map((note) => (
        <Notice key={note} title={note} />
      ))}
    </Stack>
  );
}

function PreviewRow({
  row,
  layout,
}: { row: ImportRow } & Pick<ImportPreview, 'layout'>): ReactNode {
  const { line, name, email, place, fate, remark } = row;
  const noun = layout === 'box' ? 'Box' : 'Rung';
  const isPlaced = layout && (fate === 'add' || fate === 'known');
  const where = place ? `${noun} ${place}` : `No ${noun.toLowerCase()}`;
  return (
    <Stack gap="none" accessible style={{ paddingVertical: space.md }}>
      <Row>
        <Text variant="strong" fill>
          {name || 'No name'}
        </Text>
        <Badge {...BADGES[fate]} />
      </Row>
      <Text variant="small" colour="muted">
        {dotted(`Row ${line}`, isPlaced && where)}
        {email ? `\n${email}` : null}
      </Text>
      {remark ? (
        <Text variant="label" colour={fate === 'fault' ? 'danger' : 'text'}>
          {remark}
        </Text>
      ) : null}
    </Stack>
  );
}
