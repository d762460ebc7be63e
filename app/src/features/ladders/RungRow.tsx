import { describeAway, nameSide, type Rung } from '@league/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  dotted,
  Row,
  SideAvatar,
  space,
  Stack,
  Text,
  TouchableCard,
  useTheme,
} from '../../ui';
import { useMembership } from '../clubs/currentClub';
import { RungNumber } from './RungNumber';
import { describeForm, describeMovement } from './wording';

/** A longer name takes the whole width of a small phone, with its button underneath. */
const SHORT_NAME = 18;

interface Props {
  /** Only a rung within the viewer's reach has `whyNot`. */
  rung: Rung & { whyNot?: string | null };
  onOpen?: (id: string) => void;
  onChallenge?: (id: string) => void;
}

export function RungRow({ rung, onOpen, onChallenge }: Props): ReactNode {
  const { accentSoft } = useTheme();
  const me = useMembership();
  const { id, members, whyNot } = rung;
  const isMine = members.some((member) => member.id === me.id);
  const name = nameSide(members) + (isMine ? ' (you)' : '');
  const away = rung.awayUntil && describeAway(rung.awayUntil);
  const note = whyNot ?? away ?? (rung.challengeId && 'In a challenge');
  const form = describeForm(rung);
  const label = dotted(`Rung ${rung.rung}`, name, form, describeMovement(rung.movement), note);
  const main = [styles.main, name.length > SHORT_NAME && styles.wide];

  const content = (
    <>
      <RungNumber rung={rung} />
      <SideAvatar people={members} size={36} />
      <Stack gap="none" fill>
        <Text variant="strong">{name}</Text>
        <Text variant="small" colour="muted">
          {form}
        </Text>
        {note ? (
          <Text variant="small" colour={whyNot ? 'warning' : 'muted'}>
            {note}
          </Text>
        ) : null}
      </Stack>
    </>
  );

  return (
    <Row wrap gap="xs" style={[styles.row, isMine && { backgroundColor: accentSoft }]}>
      {onOpen ? (
        <TouchableCard label={label} onPress={() => onOpen(id)} style={main}>
          {content}
        </TouchableCard>
      ) : (
        <View accessible role="group" aria-label={label} style={main}>
          {content}
        </View>
      )}
      {onChallenge && whyNot === null && (
        <Button
          compact
          kind="secondary"
          label="Challenge"
          spokenLabel={`Challenge ${name}`}
          onPress={() => onChallenge(id)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm, justifyContent: 'flex-end' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
  },
  wide: { flexBasis: 220 },
});
