import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Button, IconButton, isCramped } from '../../ui';

export function RulesButton({ id, asIcon }: { id: string; asIcon?: boolean }): ReactNode {
  const navigation = useNavigation();
  const button = { label: 'Rules', onPress: () => navigation.navigate('Rules', { id }) };
  return asIcon || isCramped() ? (
    <IconButton {...button} glyph={BookOpen} colour="accent" />
  ) : (
    <Button {...button} compact kind="plain" />
  );
}
