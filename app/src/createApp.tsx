import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createAppClient } from './api/createAppClient';
import { createSessionStore } from './features/accounts/sessionStore';
import { useSession } from './features/accounts/useSession';
import { Navigation } from './navigation/Navigation';
import { AccountStorage } from './offline/AccountStorage';
import type { Ports } from './ports';
import { ServicesContext } from './services';
import { Toasts, useTheme } from './ui';
import { FONTS } from './ui/fonts';

export function createApp(apiUrl: string, ports: Ports): ComponentType {
  const session = createSessionStore(ports.secureStorage);
  const services = { apiUrl, ports, session, call: createAppClient(apiUrl, session) };

  return function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <SafeAreaProvider>
          <Shell />
        </SafeAreaProvider>
      </ServicesContext>
    );
  };
}

function Shell(): ReactNode {
  const { ground } = useTheme();
  const [hasFonts, fontError] = useFonts(FONTS);
  const isRestored = useSession((session) => session.isRestored);
  const userId = useSession((session) => session.userId);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: ground }}>
      <StatusBar style="auto" />
      {isRestored && (hasFonts || fontError) && (
        // The key starts everything afresh, so that nothing of one account is shown to the next.
        <AccountStorage key={userId} userId={userId}>
          <Navigation />
        </AccountStorage>
      )}
      <Toasts />
    </GestureHandlerRootView>
  );
}
