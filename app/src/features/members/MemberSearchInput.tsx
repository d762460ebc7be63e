import type { ReactNode } from 'react';
import { Input, type InputProps } from '../../ui';

export function MemberSearchInput(props: Pick<InputProps, 'value' | 'onChangeText'>): ReactNode {
  return (
    <Input
      {...props}
      label="Search members"
      placeholder="Search members"
      maxLength={40}
      autoCorrect={false}
      inputMode="search"
    />
  );
}
