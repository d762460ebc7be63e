import { NOT_A_PICTURE, Refusal, type PictureKind } from '@league/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { PickedPicture } from '../../ports/photoPicker';
import { useServices } from '../../services';
import { ConfirmSheet, showFailure } from '../../ui';

export interface Picker {
  open: () => void;
  /** Render this. It is the settings prompt, when the library has been denied. */
  prompt: ReactNode;
}

export function usePicker(kind: PictureKind, onPick: (picture: PickedPicture) => unknown): Picker {
  const { photoPicker } = useServices().ports;
  const picking = useMutation({
    async mutationFn() {
      const outcome = await photoPicker.pick(kind);
      if (outcome === 'unreadable') throw new Refusal('invalid', NOT_A_PICTURE);
      if (typeof outcome === 'object') await onPick(outcome);
      return { isDenied: outcome === 'denied' };
    },
    onError: showFailure,
  });

  function openSettings(): void {
    picking.reset();
    photoPicker.openSettings().catch(showFailure);
  }

  return {
    open: () => picking.mutate(),
    prompt: picking.data?.isDenied && (
      <ConfirmSheet
        title="Allow access to your photos"
        detail="Photo access is off for this app. Turn it on in Settings, then try again."
        action={{ kind: 'primary', label: 'Open Settings', onPress: openSettings }}
        onClose={picking.reset}
      />
    ),
  };
}
