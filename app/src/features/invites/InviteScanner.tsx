import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Notice, radius, Stack, Text, useTheme } from '../../ui';
import { useIsLocked } from '../lock/useLock';
import { codeIn } from './codeIn';

/** Reports the first invite that comes into view, once. */
export function InviteScanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { Viewfinder } = useServices().ports.camera;
  const { sunken } = useTheme();
  const isLocked = useIsLocked();
  const [trouble, setTrouble] = useState<'noCamera' | 'notAnInvite' | null>(null);
  const isFound = useRef(false);

  function read(text: string): void {
    if (isFound.current) return;
    const code = codeIn(text);
    isFound.current = code !== null;
    if (code) onCode(code);
    else setTrouble('notAnInvite');
  }

  if (trouble === 'noCamera') {
    return <Notice tone="warning" title="The camera won't start" detail="Type the code instead." />;
  }
  return (
    <Stack>
      <View style={[styles.window, { backgroundColor: sunken }]}>
        {!isLocked && <Viewfinder onScan={read} onFailure={() => setTrouble('noCamera')} />}
      </View>
      {trouble ? (
        <Notice tone="warning" title="That QR code isn't a club invite" />
      ) : (
        <Text colour="muted" centred>
          Point the camera at the club's QR code to ask to join.
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  window: {
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
});
