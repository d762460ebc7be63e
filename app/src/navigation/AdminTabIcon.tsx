import { api } from '@league/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../api';
import { useClub } from '../features/clubs/currentClub';
import { countAdminTasks } from '../features/home/adminSummary';
import { radius, space, useTheme } from '../ui';

/** Shows from any tab that something is waiting for an admin. Home says what, in words. */
export function AdminTabIcon({ color }: { color: string }): ReactNode {
  const { accent } = useTheme();
  const summary = useRead(api.getHome, { id: useClub().id }).data?.admin;
  return (
    <View>
      <ShieldCheck color={color} />
      {summary && countAdminTasks(summary) > 0 && (
        <View style={[styles.dot, { backgroundColor: accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -2,
    right: -space.xs,
    width: space.md,
    height: space.md,
    borderRadius: radius.round,
  },
});
