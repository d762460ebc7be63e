import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { TextInput, View, type ScrollViewInstance, type ViewInstance } from 'react-native';
import { space } from './tokens';
import { usePullToRefresh } from './usePullToRefresh';

/** A browser counts every scroll as a drag, even its own to show a field. */
export const KEYBOARD_SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

/** For a field's label above it, and its hint or error below. */
const CLEARANCE = space.xxl;

interface Props {
  refreshable?: boolean;
  children: ReactNode;
}

/** Scrolls a screen, and keeps the field that is being typed in above the keyboard. */
export function ScreenScroll({ refreshable, children }: Props): ReactNode {
  const refresh = usePullToRefresh();
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const inView = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', showField);
    return () => subscription.remove();
  }, []);

  function showField(): void {
    if (!content.current || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top + height + CLEARANCE - inView.current.height, top - CLEARANCE);
        if (y > inView.current.top) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      {...KEYBOARD_SCROLLING}
      ref={scroller}
      // So that a keyboard can scroll a screen that is only words.
      tabIndex={0}
      refreshControl={refreshable ? <RefreshControl {...refresh} /> : undefined}
      contentContainerStyle={styles.tall}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => void (inView.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        inView.current.height = nativeEvent.layout.height;
        showField();
      }}
    >
      <View ref={content} collapsable={false} style={[styles.tall, styles.content]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
