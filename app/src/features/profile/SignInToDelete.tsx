import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../ui';
import { useDeletionErrand } from './deletionErrand';

export function SignInToDelete(): ReactNode {
  const navigation = useNavigation();
  // Coming back here without signing in calls it off.
  useEffect(
    () => navigation.addListener('focus', () => useDeletionErrand.setState({ step: null })),
    [navigation],
  );

  function signIn(): void {
    useDeletionErrand.setState({ step: 'signingIn' });
    navigation.navigate('SignIn');
  }
  return <Button label="Sign in to continue" onPress={signIn} />;
}
