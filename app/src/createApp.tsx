import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createAppClient } from './api/createAppClient';
import { createSessionStore } from './features/accounts/sessionStore';
import { useSession } from './features/accounts/useSession';
import { AppBoundary } from './features/crashes/AppBoundary';
import { holdInviteLinks } from './features/invites/heldInvite';
import { LockGate } from './features/lock/LockGate';
import { createLockStore } from './features/lock/lockStore';
import { useIsLocked, useLock } from './features/lock/useLock';
import { Navigation } from './navigation/Navigation';
import { AccountStorage } from './offline/AccountStorage';
import { keepAppFiles } from './offline/keepAppFiles';
import type { Ports } from './ports';
import { ServicesContext } from './services';
import { IsDarkContext, Toasts, useTheme } from './ui';
import { FONTS } from './ui/fonts';

export function createApp(apiUrl: string, ports: Ports): ComponentType {
  const session = createSessionStore(ports.secureStorage);
  const lock = createLockStore(ports.secureStorage, session);
  const services = { apiUrl, lock, ports, session, call: createAppClient(apiUrl, session) };
  void holdInviteLinks();
  session.subscribe(({ userId }) => ports.crashReporter?.setUser(userId));
  keepAppFiles(apiUrl);

  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <IsDarkContext value={useColorScheme() === 'dark'}>
          <SafeAreaProvider>
            <AppBoundary>
              <Shell />
            </AppBoundary>
          </SafeAreaProvider>
        </IsDarkContext>
      </ServicesContext>
    );
  };
}

function Shell(): ReactNode {
  const { ground } = useTheme();
  const [hasFonts, fontError] = useFonts(FONTS);
  const isRestored = useSession((session) => session.isRestored);
  const userId = useSession((session) => session.userId);
  const isLockKnown = useLock((lock) => lock.isRestored);
  const isLocked = useIsLocked();

  return (
    <View style={{ flex: 1, backgroundColor: ground }}>
      <StatusBar style="auto" />
      {isRestored && isLockKnown && (hasFonts || fontError) && (
        // The key starts everything afresh, so that nothing of one account is shown to the next.
        <AccountStorage key={userId} userId={userId}>
          <LockGate>
            <Navigation />
          </LockGate>
        </AccountStorage>
      )}
      {!isLocked && <Toasts />}
    </View>
  );
}
