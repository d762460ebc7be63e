import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

interface Props {
  value: string;
  label: string;
  size?: number;
}

/** Black on white in both themes, since many scanners read nothing else. */
export function QrCode({ value, label, size = 220 }: Props): ReactNode {
  const { data, size: modules } = encode(value, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} rx={2} fill="#fff" />
        <Path d={squares.join('')} fill="#000" />
      </Svg>
    </View>
  );
}
