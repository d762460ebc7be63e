import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import type { SheetProps } from './SlidingSheet';
import { Text } from './Text';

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
