import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Empty } from '../../ui';

export function CrashNotice({ onRetry, busy }: { onRetry: () => void; busy?: boolean }): ReactNode {
  return (
    <Empty
      glyph={CircleAlert}
      title="This screen stopped working"
      detail="Results that you have submitted are safe."
      action={{ label: 'Try again', onPress: onRetry, busy }}
    />
  );
}
