import type { Camera, CameraAccess, ViewfinderProps } from '@league/app/ports/camera.ts';
import { Button, Input, space, Stack, Text } from '@league/app/ui/index.ts';
import { useState, type ReactNode } from 'react';
import { askInDialog } from './askInDialog';

const ACCESS = 'stand-in:camera-access';
const FRAMES_IN_VIEW = 3;

const storedAccess = (): CameraAccess | null =>
  sessionStorage.getItem(ACCESS) as CameraAccess | null;

/** Scans whatever is typed into it. Like a phone it asks once, and a new tab asks again. */
export const standInCamera: Camera = {
  getAccess: () => Promise.resolve(storedAccess() ?? 'undetermined'),
  async askForAccess() {
    const access =
      storedAccess() ??
      (await askInDialog<CameraAccess>('Stand-in camera: allow access?', {
        Allow: 'granted',
        "Don't allow": 'denied',
      }));
    sessionStorage.setItem(ACCESS, access);
    return access;
  },
  Viewfinder,
};

function Viewfinder({ onScan }: ViewfinderProps): ReactNode {
  const [text, setText] = useState('');

  function holdUp(): void {
    for (let frame = 0; frame < FRAMES_IN_VIEW; frame += 1) onScan(text);
  }

  return (
    <Stack fill style={{ justifyContent: 'center', padding: space.lg }}>
      <Text centred>Stand-in camera: paste an invite's link or code.</Text>
      <Input label="QR code's text" value={text} onChangeText={setText} onSubmitEditing={holdUp} />
      <Button label="Hold it up" onPress={holdUp} />
    </Stack>
  );
}
