import { useDeferredValue, useState, type ReactNode } from 'react';
import { Input } from '../../ui';

/** A box to type a member's name in, and what to search for. Typing never waits for the list. */
export function useSearchBox(): { search: string; searchBox: ReactNode } {
  const [typed, setTyped] = useState('');
  return {
    search: useDeferredValue(typed),
    searchBox: (
      <Input
        label="Search members"
        placeholder="Search members"
        value={typed}
        onChangeText={setTyped}
        maxLength={40}
        autoCorrect={false}
        inputMode="search"
      />
    ),
  };
}
