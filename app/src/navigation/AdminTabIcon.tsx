import { api } from '@league/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../api';
import { useClub } from '../features/clubs/currentClub';
import { countAdminTasks } from '../features/home/adminSummary';
import { radius, space, Text, useTheme } from '../ui';

/** Shows from any tab how much is waiting for an admin. Home has the same in words. */
export function AdminTabIcon({ color }: { color: string }): ReactNode {
  const { accent } = useTheme();
  const summary = useRead(api.getHome, { id: useClub().id }).data?.admin;
  const waiting = summary ? countAdminTasks(summary) : 0;
  return (
    <View>
      <ShieldCheck color={color} />
      {waiting > 0 && (
        <View style={[styles.count, { backgroundColor: accent, width: waiting > 9 ? 26 : 18 }]}>
          <Text
            variant="label"
            colour="onAccent"
            centred
            allowFontScaling={false}
            style={styles.figure}
          >
            {waiting > 9 ? '9+' : waiting}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -space.sm, left: space.lg, borderRadius: radius.round },
  figure: { fontSize: 12, lineHeight: 18 },
});
