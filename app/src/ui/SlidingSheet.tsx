import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import type { ViewInstance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './Button';
import { TextInputContext } from './fields/textInput';
import { Row, Stack } from './layout';
import { Notice } from './Notice';
import { focusOn } from './sheetFocus';
import { useCoverScreens } from './SheetHost';
import { Text } from './Text';
import { useTheme } from './theme';
import { column, radius, space } from './tokens';
import { useBackButton } from './useBackButton';
import { DISCARD_QUESTION } from './wording';

// A sheet rises above a phone's keyboard only for its own kind of input.
const SHEET_INPUT = {
  Control:
    Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as unknown as typeof TextInput),
};

const DismissContext = createContext<(() => void) | null>(null);

export interface SheetProps {
  title: string;
  /** It holds typed text, so it asks before it closes. */
  isUnsaved?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function SlidingSheet({ title, isUnsaved, onClose, children }: SheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const heading = useRef<ViewInstance>(null);
  const insets = useSafeAreaInsets();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => sheet.current?.close();
  const dismiss = (): void => (isUnsaved ? setAsking(true) : close());
  useBackButton(dismiss);
  useCoverScreens();

  return (
    <Portal>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <DismissContext value={dismiss}>
          <BottomSheet
            ref={sheet}
            onClose={onClose}
            onChange={(index) => {
              if (index === 0 && heading.current) focusOn(heading.current);
            }}
            enablePanDownToClose={!isUnsaved}
            topInset={insets.top + space.xl}
            keyboardBlurBehavior="restore"
            enableBlurKeyboardOnGesture
            // By default the whole sheet is one "adjustable" element, which hides what is in it.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Stack
                role="dialog"
                aria-modal
                aria-label={title}
                style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
              >
                <Row>
                  <View
                    ref={heading}
                    accessible
                    role="heading"
                    aria-level={2}
                    style={styles.heading}
                  >
                    <Text variant="heading">{title}</Text>
                  </View>
                  <IconButton label="Close" glyph={X} colour="muted" onPress={dismiss} />
                </Row>
                {isAsking && isUnsaved && (
                  <DiscardQuestion onDiscard={close} onKeep={() => setAsking(false)} />
                )}
                <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
              </Stack>
            </BottomSheetScrollView>
          </BottomSheet>
        </DismissContext>
      </GestureHandlerRootView>
    </Portal>
  );
}

function DiscardQuestion(props: { onDiscard: () => void; onKeep: () => void }): ReactNode {
  return (
    <>
      <Notice spoken tone="warning" {...DISCARD_QUESTION} />
      <Row wrap gap="sm">
        <Button fill kind="danger" label="Discard" onPress={props.onDiscard} />
        <Button fill kind="secondary" label="Keep editing" onPress={props.onKeep} />
      </Row>
    </>
  );
}

function Backdrop(): ReactNode {
  const dismiss = use(DismissContext);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      // A tap that was meant to put the keyboard away mustn't lose what was typed.
      onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : dismiss?.())}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: useTheme().ground }]} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  heading: { flex: 1 },
  content: { ...column, paddingHorizontal: space.lg, paddingTop: space.md },
});
