import { api } from '@league/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead } from '../../api';
import { isHomeFull } from '../../offline/saveClub';
import { Button } from '../../ui';
import { useClub } from '../clubs/currentClub';

/** The way to the fixtures that Home has no room for. */
export function AllFixturesButton(): ReactNode {
  const navigation = useNavigation();
  const home = useRead(api.getHome, { id: useClub().id }).data;
  if (!home || !isHomeFull(home)) return null;
  return (
    <Button
      compact
      kind="plain"
      label="All your fixtures"
      onPress={() => navigation.navigate('MyFixtures')}
    />
  );
}
