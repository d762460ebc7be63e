import { api } from '@league/contract';
import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useSend } from '../../api';
import { useServices } from '../../services';
import { showFailure, SwitchRow } from '../../ui';
import { MINUTES_AWAY } from './lockStore';
import { useHasBiometrics, useIsArmed } from './useLock';

export function LockToggle(): ReactNode {
  const send = useSend();
  const { biometrics } = useServices().ports;
  const isArmed = useIsArmed();
  const isUnavailable = useHasBiometrics() === false;

  const change = useMutation({
    async mutationFn(biometricEnabled: boolean) {
      // Nobody turns on a lock that they can't open.
      if (biometricEnabled && (await biometrics.check('Turn on the lock')) !== 'passed') return;
      await send(api.setLock, { body: { biometricEnabled } });
    },
    onError: showFailure,
  });

  return (
    <SwitchRow
      glyph={LockKeyhole}
      title="Biometric lock"
      detail={
        isUnavailable
          ? 'Needs the phone app, with face or fingerprint unlock set up.'
          : `Asks for your face or fingerprint at launch, and after ${MINUTES_AWAY} minutes away.`
      }
      value={change.isPending ? change.variables : isArmed}
      disabled={isUnavailable || change.isPending}
      onChange={change.mutate}
    />
  );
}
