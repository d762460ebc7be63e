import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { Button } from '../../ui';
import { useSession } from '../accounts/useSession';

/** Signing in starts the navigation afresh, so the way back is kept outside it. */
const useErrand = create(() => ({ isDeleting: false }));

export function SignInToDelete(): ReactNode {
  const navigation = useNavigation();
  // Coming back here without signing in calls it off.
  useEffect(
    () => navigation.addListener('focus', () => useErrand.setState({ isDeleting: false })),
    [navigation],
  );

  function signIn(): void {
    useErrand.setState({ isDeleting: true });
    navigation.navigate('SignIn');
  }
  return <Button label="Sign in to continue" onPress={signIn} />;
}

export function useReturnToDeletion(dispatch: (action: NavigationAction) => void): void {
  const isSignedIn = useSession(({ token }) => token !== null);
  const { isDeleting } = useErrand();

  useEffect(() => {
    if (!isSignedIn || !isDeleting) return;
    dispatch(CommonActions.navigate('DeleteAccount'));
    useErrand.setState({ isDeleting: false });
  }, [isSignedIn, isDeleting, dispatch]);
}
