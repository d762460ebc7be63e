import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from './Button';
import { InSheetContext } from './fields/inSheet';
import { Row, Stack } from './layout';
import { focusOn } from './sheetFocus';
import { useCoverScreens } from './SheetHost';
import { Text } from './Text';
import { useTheme } from './theme';
import { column, radius, space } from './tokens';
import { useBackButton } from './useBackButton';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const heading = useRef<ViewInstance>(null);
  const insets = useSafeAreaInsets();
  const dismiss = (): void => sheet.current?.close();
  useBackButton(dismiss);
  useCoverScreens();

  return (
    <Portal>
      <BottomSheet
        ref={sheet}
        onClose={onClose}
        onChange={(index) => {
          if (index === 0 && heading.current) focusOn(heading.current);
        }}
        enablePanDownToClose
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
              <View ref={heading} accessible role="heading" aria-level={2} style={styles.heading}>
                <Text variant="heading">{title}</Text>
              </View>
              <IconButton label="Close" glyph={X} colour="muted" onPress={dismiss} />
            </Row>
            <InSheetContext value>{children}</InSheetContext>
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  detail: string;
  action: ButtonProps;
}

/** Asks before what can't be undone. `Alert` does nothing in a browser. */
export function ConfirmSheet({ detail, action, ...sheet }: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Text colour="muted">{detail}</Text>
      <Button kind="danger" {...action} />
      <Button kind="plain" label="Cancel" onPress={sheet.onClose} />
    </Sheet>
  );
}

function Backdrop(): ReactNode {
  const { close } = useBottomSheet();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      // A tap that was meant to put the keyboard away mustn't lose what was typed.
      onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : close())}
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
