import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useSession } from '../accounts/useSession';

/** Signing in or out starts the navigation afresh, so how far a deletion has got is kept here. */
export const useDeletionErrand = create<{ step: 'signingIn' | 'deleted' | null }>(() => ({
  step: null,
}));

export function useFollowDeletion(dispatch: (action: NavigationAction) => void): void {
  const isSignedIn = useSession(({ token }) => token !== null);
  const { step } = useDeletionErrand();

  useEffect(() => {
    if (step !== (isSignedIn ? 'signingIn' : 'deleted')) return;
    dispatch(
      isSignedIn
        ? CommonActions.navigate('DeleteAccount')
        : // The deletion page is public, so a browser's address would open it again.
          CommonActions.reset({ routes: [{ name: 'Welcome' }] }),
    );
    useDeletionErrand.setState({ step: null });
  }, [isSignedIn, step, dispatch]);
}
