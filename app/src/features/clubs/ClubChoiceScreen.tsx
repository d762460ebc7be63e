import type { ReactNode } from 'react';
import { Screen, Section, Text } from '../../ui';
import { AccountRows } from '../accounts/AccountRows';
import { AddClubRows } from './AddClubRows';

export function ClubChoiceScreen(): ReactNode {
  return (
    <Screen title="Find your club">
      <Text colour="muted">Join the club that you play at, or set one up for your players.</Text>
      <AddClubRows />
      <Section title="Account">
        <AccountRows />
      </Section>
    </Screen>
  );
}
