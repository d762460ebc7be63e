import { initialsOf, type Person } from '@league/contract';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, PictureAccessContext } from './Picture';
import { isCramped } from './room';
import { edged, filled, styleFor } from './styleFor';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius } from './tokens';

interface Props {
  person: Pick<Person, 'name' | 'photoUrl'> & { id?: string };
  size?: number;
}

export function Avatar({ person, size = 40 }: Props): ReactNode {
  const { sunken, card } = useTheme();
  const isHidden = use(PictureAccessContext).hiddenMemberIds.some((id) => id === person.id);
  return (
    <View aria-hidden style={[styles.avatar, square(size), filled(sunken), edged(card)]}>
      <Text variant="label" colour="muted" allowFontScaling={false} style={lettering(size)}>
        {initialsOf(person.name)}
      </Text>
      {person.photoUrl && !isHidden ? (
        <Picture url={person.photoUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

/** One player, or a pair overlapping in the room of one. */
export function SideAvatar({
  people,
  size = 40,
}: {
  people: readonly Person[];
  size?: number;
}): ReactNode {
  if (isCramped()) return null;
  const [first, partner] = people;
  if (first && !partner) return <Avatar person={first} size={size} />;
  return (
    <View style={square(size)}>
      {people.map((person, index) => (
        <View key={index} style={index > 0 && styles.partner}>
          <Avatar person={person} size={size * 0.66} />
        </View>
      ))}
    </View>
  );
}

const square = styleFor((size: number) => ({ width: size, height: size }));
const lettering = styleFor((size: number) => ({ fontSize: size * 0.36, lineHeight: size / 2 }));

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    overflow: 'hidden',
  },
  partner: { position: 'absolute', right: 0, bottom: 0 },
});
