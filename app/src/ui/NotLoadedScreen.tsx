import type { ComponentProps, ReactNode } from 'react';
import { NotLoaded } from './states';
import { Screen } from './Screen';

interface Props extends ComponentProps<typeof NotLoaded> {
  title: string;
}

/** Stands in for a form until what it starts from has come. */
export function NotLoadedScreen({ title, ...rest }: Props): ReactNode {
  return (
    <Screen title={title}>
      <NotLoaded {...rest} />
    </Screen>
  );
}
