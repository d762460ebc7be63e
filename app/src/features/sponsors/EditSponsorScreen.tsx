import { api, Refusal } from '@league/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { NotLoadedScreen } from '../../ui';
import { useClub } from '../clubs/currentClub';
import { SponsorForm } from './SponsorForm';

export function EditSponsorScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { data, error, refetch } = useRead(api.listSponsors, { id: useClub().id });
  const sponsor = data?.sponsors.find(({ id }) => id === route.params.id);
  if (sponsor) return <SponsorForm sponsor={sponsor} />;
  return (
    <NotLoadedScreen
      title="Edit sponsor"
      read={{ data, refetch, error: data ? Refusal.notFound() : error }}
    />
  );
}
