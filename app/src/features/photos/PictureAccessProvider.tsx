import { api } from '@league/contract';
import { useMemo, type ReactNode } from 'react';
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

  const access = useMemo(
    () => ({ apiUrl, token, hiddenMemberIds: hidden?.map(({ id }) => id) ?? [] }),
    [apiUrl, token, hidden],
  );
  return <PictureAccessContext value={access}>{children}</PictureAccessContext>;
}
