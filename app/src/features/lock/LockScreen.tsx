import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useServices } from '../../services';
import { Button, count, Empty, FailureNotice, Notice, Screen, Stack } from '../../ui';
import { useBackButton } from '../../ui/useBackButton';
import { useSignOut } from '../accounts/useSession';
import { MOST_FAILURES } from './lockStore';
import { useLock } from './useLock';
import { useUnlock } from './useUnlock';

export function LockScreen(): ReactNode {
  const { unlock, isChecking, failure } = useUnlock();
  const { push } = useServices().ports;
  const signOut = useSignOut();
  const triesLeft = MOST_FAILURES - useLock((lock) => lock.failures);
  // Otherwise Back would close the screens behind the lock, unseen.
  useBackButton(() => BackHandler.exitApp());

  useEffect(() => push.holdBackBanners(), [push]);
  useEffect(() => {
    Keyboard.dismiss();
    unlock();
  }, [unlock]);

  return (
    <Screen
      footer={
        <>
          <FailureNotice failure={failure} />
          {triesLeft < MOST_FAILURES && (
            <Notice
              tone="warning"
              title={`${count(triesLeft, 'try', 'tries')} left`}
              detail="After that you'll need to sign in again."
            />
          )}
          <Button label="Unlock" busy={isChecking} onPress={unlock} />
          <Button kind="plain" label="Sign in instead" onPress={signOut} />
        </>
      }
    >
      <Stack fill style={{ justifyContent: 'center' }}>
        <Empty
          glyph={LockKeyhole}
          title="Racket League is locked"
          detail="Unlock it with your face or fingerprint."
        />
      </Stack>
    </Screen>
  );
}
