import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { DISCARD_QUESTION } from './wording';

/** Asks before its screen is left, `when` that would lose what was typed. */
export function DiscardGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        {...DISCARD_QUESTION}
        action={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
