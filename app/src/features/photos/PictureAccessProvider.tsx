import { api } from '@league/contract';
import { Image } from 'expo-image';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useRead } from '../../api';
import { useServices } from '../../services';
import { PictureAccessContext } from '../../ui';
import { useSession } from '../accounts/useSession';
import { useCurrentMembership } from '../clubs/currentClub';

export function PictureAccessProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl } = useServices();
  const token = useSession((session) => session.token);
  const membership = useCurrentMembership();
  const hidden = useRead(
    api.getPhotoSettings,
    { id: membership?.club.id ?? '' },
    { enabled: membership?.status === 'active' },
  ).data?.hiddenMembers;

  // A phone keeps every photo that it has shown, and would leave them for its next user.
  useEffect(() => {
    if (token === null) void Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  }, [token]);

  const access = useMemo(
    () => ({ apiUrl, token, hiddenMemberIds: hidden?.map(({ id }) => id) ?? [] }),
    [apiUrl, token, hidden],
  );
  return <PictureAccessContext value={access}>{children}</PictureAccessContext>;
}
