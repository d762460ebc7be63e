import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '../offline/connection';
import { Banner } from './Banner';
import { oldestOf, type FetchTimes } from './fetchTimes';
import { Notice } from './Notice';
import { useClock } from './useClock';
import { nameAge } from './wording';

interface Props {
  fetchTimes: FetchTimes;
  note: string | undefined;
}

export function OfflineBanner(props: Props): ReactNode {
  return !useConnection(({ isReachable }) => isReachable) && <Offline {...props} />;
}

function Offline({ fetchTimes, note }: Props): ReactNode {
  const fetchedAt = useStore(fetchTimes, oldestOf);
  const age = useClock((now) =>
    fetchedAt ? `Last updated ${nameAge(now.getTime() - fetchedAt)}` : undefined,
  );
  return (
    <Banner>
      <Notice glyph={WifiOff} title="Offline" detail={note ?? age} />
    </Banner>
  );
}
