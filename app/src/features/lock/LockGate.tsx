import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useAccount } from '../accounts/useAccount';
import { hideFromAppSwitcher } from './hideFromAppSwitcher';
import { LockScreen } from './LockScreen';
import { useHasBiometrics, useIsArmed, useIsLocked, useLock } from './useLock';

/** Hides the app while it is locked. It stays mounted, so nothing that was typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsLocked();
  const isAway = useIsAway();
  useArming(isLocked);

  // Hidden on the way out, or the first frame after a long absence would show it.
  const isHidden = isLocked || isAway;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.app, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && !isAway && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

/** Follows the account's setting. Biometrics going away never turns the lock off. */
function useArming(isLocked: boolean): void {
  const isWanted = useAccount().data?.user.biometricEnabled;
  const hasBiometrics = useHasBiometrics();
  const setArmed = useLock((lock) => lock.setArmed);

  useEffect(() => {
    if (isLocked || isWanted === undefined) return;
    if (!isWanted || hasBiometrics) setArmed(isWanted);
  }, [isLocked, isWanted, hasBiometrics, setArmed]);
}

function useIsAway(): boolean {
  const isArmed = useIsArmed();
  const { leftAt, leave, comeBack } = useLock((lock) => lock);

  useEffect(() => {
    if (!isArmed) return;
    const showInAppSwitcher = hideFromAppSwitcher();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leave(Date.now());
      if (state === 'active') comeBack(Date.now());
    });
    return () => {
      subscription.remove();
      showInAppSwitcher();
      comeBack(Date.now());
    };
  }, [isArmed, leave, comeBack]);

  return leftAt !== null;
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  // `visibility` keeps a browser's Tab key out.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
