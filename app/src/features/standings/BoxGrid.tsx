import { api, initialsOf, nameSide, type Competition, type TableRow } from '@league/contract';
import { movesIn } from '@league/rules';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRead } from '../../api';
import { isCramped, Loaded, RowGroup, SideAvatar, space, Text, useTheme } from '../../ui';
import { cellStyle, GridCell } from './GridCell';

interface Props {
  competition: Competition;
  box: number;
  rows: TableRow[];
}

// Its cells can't grow. The table and History say the same at any size.
const LARGEST_TEXT = 1.2;

/** The box as it hangs on a clubhouse wall: read along a row for that player's scores. */
export function BoxGrid({ competition, box, rows }: Props): ReactNode {
  const { line, accentSoft } = useTheme();
  const grid = useRead(api.getGrid, { id: competition.id, query: { box } });
  const moves = movesIn(rows, { ...competition, box });

  return (
    <Loaded read={grid}>
      {({ matches }) => (
        <RowGroup>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grid}>
            <View aria-hidden style={styles.row}>
              <View style={styles.name} />
              {rows.map(({ id, members }) => (
                <View key={id} style={[cellStyle, { borderColor: line }]}>
                  {isCramped() ? (
                    <Text variant="label" colour="muted" maxFontSizeMultiplier={LARGEST_TEXT}>
                      {members.map(({ name }) => initialsOf(name)).join('\n')}
                    </Text>
                  ) : (
                    <SideAvatar people={members} size={32} />
                  )}
                </View>
              ))}
            </View>
            {rows.map((row, index) => {
              const isMine = row.id === competition.myPlace?.entrantId;
              return (
                <View
                  key={row.id}
                  style={[
                    styles.row,
                    styles.ruled,
                    { borderColor: line },
                    isMine && { backgroundColor: accentSoft },
                  ]}
                >
                  <View style={styles.name}>
                    <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={LARGEST_TEXT}>
                      {nameSide(row.members)}
                    </Text>
                  </View>
                  {rows.map((opponent) => (
                    <GridCell
                      key={opponent.id}
                      row={row}
                      opponent={opponent}
                      matches={matches}
                      move={moves[index]}
                      canEnter={isMine || (competition.canManage && competition.status === 'live')}
                    />
                  ))}
                </View>
              );
            })}
          </ScrollView>
        </RowGroup>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1 },
  name: {
    flexGrow: 1,
    width: 92,
    justifyContent: 'center',
    paddingLeft: space.sm,
  },
});
