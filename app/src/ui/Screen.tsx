import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BannerContext } from './Banner';
import { createFetchTimes, FetchTimesContext } from './fetchTimes';
import { Header, type HeaderProps } from './Header';
import { Stack } from './layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenScroll } from './ScreenScroll';
import { Skeleton } from './states';
import { useTheme } from './theme';
import { column, space } from './tokens';
import { useIsOpening } from './useIsOpening';

interface Props extends Partial<HeaderProps> {
  /** Stays in reach at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls by itself, as a list does. */
  fixed?: boolean;
  refreshable?: boolean;
  /** What the offline banner says, in place of how old the content is. */
  offlineNote?: string;
  /** Shows no banners, whose coming and going would move the buttons under a quick thumb. */
  steady?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, the keyboard, scrolling and the offline banner for every screen. */
export function Screen({
  title,
  subtitle,
  action,
  footer,
  fixed,
  refreshable,
  offlineNote,
  steady,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { ground } = useTheme();
  const isAboveTabs = use(TabBarLayoutContext) !== undefined;
  const [fetchTimes] = useState(createFetchTimes);
  const content = useIsOpening() ? <Skeleton /> : children;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: ground,
          paddingTop: insets.top,
          paddingBottom: isAboveTabs ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {title !== undefined && <Header title={title} subtitle={subtitle} action={action} />}
        {!steady && <OfflineBanner fetchTimes={fetchTimes} note={offlineNote} />}
        {!steady && use(BannerContext)}
        <FetchTimesContext value={fetchTimes}>
          {fixed ? (
            // It moves only when large text or a small phone leaves the list too little room.
            <ScrollView
              alwaysBounceVertical={false}
              scrollsToTop={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.sides, styles.fixed]}
            >
              {content}
            </ScrollView>
          ) : (
            <ScreenScroll refreshable={refreshable}>{content}</ScreenScroll>
          )}
        </FetchTimesContext>
        {footer ? (
          <Stack gap="sm" style={[styles.sides, styles.footer]}>
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { ...column, flex: 1 },
  sides: { paddingHorizontal: space.lg },
  fixed: { flexGrow: 1, gap: space.md },
  footer: { paddingVertical: space.md },
});
