import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  instant: boolean;
}

/** Reanimated could do this, but would then have to load before Home is drawn. */
export function FadeIn({ instant, style, children }: Props): ReactNode {
  const [opacity] = useState(() => new Animated.Value(instant ? 1 : 0));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: 1, duration: 300, useNativeDriver }).start();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
