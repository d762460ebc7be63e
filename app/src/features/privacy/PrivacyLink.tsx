import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../ui';

export function PrivacyLink(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind="plain"
      label="Privacy: what we store"
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
