import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useConnection } from '../offline/connection';
import { Banner } from './Banner';
import { oldestOf, type FetchTimes } from './fetchTimes';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';
import { useClock } from './useClock';
import { nameAge } from './wording';

interface Props {
  fetchTimes: FetchTimes;
  note: string | undefined;
}

export function OfflineBanner(props: Props): ReactNode {
  return !useConnection(({ isReachable }) => isReachable) && <Offline {...props} />;
}

/** It never scrolls away, so it stays slim however large the text. */
function Offline({ fetchTimes, note }: Props): ReactNode {
  const { sunken } = useTheme();
  const fetchedAt = useStore(fetchTimes, oldestOf);
  const age = useClock((now) =>
    fetchedAt ? `Last updated ${nameAge(now.getTime() - fetchedAt)}` : undefined,
  );
  return (
    <Banner>
      <Row accessible role="status" wrap style={[styles.strip, { backgroundColor: sunken }]}>
        <Icon glyph={WifiOff} colour="muted" size={16} />
        <Text variant="label" colour="muted" maxFontSizeMultiplier={1.3}>
          Offline
        </Text>
        <Text variant="small" colour="muted" maxFontSizeMultiplier={1.3}>
          {note ?? age}
        </Text>
      </Row>
    </Banner>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'center',
    columnGap: space.sm,
    rowGap: 0,
    padding: space.xs,
    borderRadius: radius.sm,
  },
});
