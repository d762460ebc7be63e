import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button, space, Stack, Text, useTheme } from '../../ui';

const SLOW_MS = 3000;

/** A spinner, which gains a Retry button once the wait is longer than usual. */
export function BillingWait({ onRetry }: { onRetry: () => void }): ReactNode {
  const { accent } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isSlow) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function retry(): void {
    setIsSlow(false);
    onRetry();
  }

  return (
    <Stack style={{ paddingVertical: space.lg }}>
      <ActivityIndicator size="large" color={accent} aria-label="Waiting for billing" />
      {isSlow && (
        <>
          <Text colour="muted" centred role="status">
            This is taking longer than usual.
          </Text>
          <Button kind="secondary" label="Retry" onPress={retry} />
        </>
      )}
    </Stack>
  );
}
