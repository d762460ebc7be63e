import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../ui';

/** Of a picture that is still only on this phone. */
export function Thumbnail({ uri }: { uri: string | undefined }): ReactNode {
  return <Image source={uri} alt="" cachePolicy="none" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radius.sm },
});
