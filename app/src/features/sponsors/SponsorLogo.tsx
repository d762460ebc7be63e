import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickedPicture } from '../../ports/photoPicker';
import { Picture, radius, space } from '../../ui';

/** A stored logo's URL, or one that has just been picked. */
export function SponsorLogo({ logo }: { logo: string | PickedPicture }): ReactNode {
  return (
    <View style={styles.plate}>
      {typeof logo === 'string' ? (
        <Picture url={logo} contentFit="contain" style={styles.logo} />
      ) : (
        <Image source={logo.uri} alt="" contentFit="contain" style={styles.logo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Logos are drawn for paper, so this is white in dark mode too.
  plate: {
    width: 72,
    height: 44,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: 'white',
  },
  logo: { flex: 1 },
});
