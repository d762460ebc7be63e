import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radius, space } from '../../ui';

/** The corner of a court, and a ball that has just landed in. */
export function CourtPicture(): ReactNode {
  return (
    <View aria-hidden style={styles.court}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 400"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M-40 372 330 292 250 -80H-40z" fill="#0e7a52" />
        <Path
          d="M-40 372 330 292 250 -80M276 304 196 -70M-40 178 236 118M70 154 24 -60"
          stroke="#f5f6f2"
          strokeWidth={5}
          fill="none"
        />
        <Path
          d="M20 20Q150 70 196 214"
          stroke="#b9ec5b"
          strokeWidth={4}
          strokeDasharray="1 14"
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={213} cy={254} r={26} fill="#084f35" />
        <Circle cx={204} cy={244} r={26} fill="#b9ec5b" />
        <Path
          d="M184 228q18 14 6 38M220 224q-12 22 6 34"
          stroke="#f5f6f2"
          strokeWidth={3}
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  court: {
    flexGrow: 1,
    minHeight: 160,
    marginTop: space.md,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: '#0b6b47',
  },
});
