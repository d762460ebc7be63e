import { NavigationRouteContext } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { use, useEffect, useState, type ReactNode } from 'react';
import { countUnsentResults } from '../../offline/resultQueue';
import { useResultQueue } from '../../offline/useResultQueue';
import { Banner, count, Notice, Sheet, TouchableCard } from '../../ui';
import { useSession } from '../accounts/useSession';
import { RefusedResults } from './RefusedResults';

/** Tells of a result that is stuck on this phone, wherever the player is. Home shows it in full. */
export function QueueBanner(): ReactNode {
  const screen = use(NavigationRouteContext)?.name;
  const isSignedIn = useSession(({ token }) => token !== null);
  const refused = useResultQueue((queue) => queue.refused.length);
  if (!isSignedIn) return <AwaitingSignIn />;
  return refused > 0 && screen !== 'Home' && <Refused total={refused} />;
}

function Refused({ total }: { total: number }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const title = `${count(total, 'result')} not accepted`;
  return (
    <Banner>
      <TouchableCard label={`${title}. See why`} onPress={() => setOpen(true)}>
        <Notice tone="danger" title={title} detail="Tap to see why." />
      </TouchableCard>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <RefusedResults />
        </Sheet>
      )}
    </Banner>
  );
}

/** Only a number, because anyone may be holding the phone. */
function AwaitingSignIn(): ReactNode {
  const [total, setTotal] = useState(0);
  useEffect(() => void countUnsentResults().then(setTotal), []);
  if (total === 0) return null;
  return (
    <Banner>
      <Notice
        tone="warning"
        glyph={CloudUpload}
        title={`${count(total, 'result')} still to send`}
        detail="A result is sent when whoever entered it signs in on this phone."
      />
    </Banner>
  );
}
