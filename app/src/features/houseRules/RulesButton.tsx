import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui';

type Props = Pick<ButtonProps, 'kind' | 'fill'> & { id: string };

export function RulesButton({ id, kind = 'plain', fill }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind={kind}
      fill={fill}
      label="Rules"
      onPress={() => navigation.navigate('Rules', { id })}
    />
  );
}
