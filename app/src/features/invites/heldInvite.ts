import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from '../accounts/useSession';
import { codeIn } from './codeIn';

/**
 * The code from an invite link, until someone is signed in to use it. It is stored, since the phone
 * may close the app while they fetch their sign-up email.
 */
export const useHeldInvite = create<{ code: string | null }>()(
  persist((): { code: string | null } => ({ code: null }), {
    name: 'held-invite',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Call once, at launch. */
export async function holdInviteLinks(): Promise<void> {
  await useHeldInvite.persist.rehydrate();
  Linking.addEventListener('url', ({ url }) => hold(url));
  hold(await Linking.getInitialURL());
}

function hold(url: string | null | undefined): void {
  const code = codeIn(url ?? '');
  if (code) useHeldInvite.setState({ code });
}

export function useOpenHeldInvite(dispatch: (action: NavigationAction) => void): void {
  const isSignedIn = useSession(({ token }) => token !== null);
  const { code } = useHeldInvite();

  useEffect(() => {
    if (!isSignedIn || !code) return;
    dispatch(CommonActions.navigate('JoinClub', { code }));
    useHeldInvite.setState({ code: null });
  }, [isSignedIn, code, dispatch]);
}
