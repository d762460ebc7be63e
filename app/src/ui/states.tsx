import { Refusal, Unreachable } from '@league/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import type { Message } from './describeFailure';
import { useReportFetchTime } from './fetchTimes';
import { Icon, type Glyph } from './Icon';
import { Stack } from './layout';
import { isCramped } from './room';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

export interface EmptyProps extends Message {
  glyph: Glyph;
  /** The next step. */
  action?: ButtonProps;
}

export function Empty({ glyph, title, detail, action }: EmptyProps): ReactNode {
  const { accentSoft } = useTheme();
  const isRoomy = !isCramped();
  return (
    <Stack style={[styles.empty, isRoomy && styles.roomy]}>
      {isRoomy && (
        <View style={[styles.disc, { backgroundColor: accentSoft }]}>
          <Icon glyph={glyph} colour="accent" size={28} />
        </View>
      )}
      <Text variant="heading" centred>
        {title}
      </Text>
      {detail ? (
        <Text colour="muted" centred>
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} />}
    </Stack>
  );
}

export function Skeleton(): ReactNode {
  const { sunken } = useTheme();
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.bone, { opacity, backgroundColor: sunken }]} />
      ))}
    </Stack>
  );
}

export interface Read<Data> {
  data: Data | undefined;
  dataUpdatedAt?: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Stands where a read has nothing to show: a skeleton, or why it failed. */
export function NotLoaded({ read: { error, refetch } }: { read: Read<unknown> }): ReactNode {
  if (!error) return <Skeleton />;
  const retry = { label: 'Retry', kind: 'secondary', onPress: () => void refetch() } as const;
  return error instanceof Unreachable ? (
    <Empty
      glyph={WifiOff}
      title="No connection"
      detail="This isn't saved on your phone yet."
      action={retry}
    />
  ) : (
    <Empty glyph={CircleAlert} title="Couldn't load this" detail={error.message} action={retry} />
  );
}

/** A saved copy is shown through a failure, unless the server says that the thing is gone. */
export function Loaded<Data>({
  read,
  children,
}: {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  useReportFetchTime(read.dataUpdatedAt);
  const isGone = read.error instanceof Refusal && read.error.code === 'notFound';
  return read.data === undefined || isGone ? <NotLoaded read={read} /> : children(read.data);
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.sm },
  roomy: { paddingHorizontal: space.lg, paddingVertical: space.xxl },
  disc: { padding: space.lg, borderRadius: radius.round },
  bone: { height: 72, borderRadius: radius.lg },
});
