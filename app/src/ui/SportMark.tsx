import type { Sport } from '@league/rules';
import Shuttlecock from 'lucide-react-native/icons/shuttlecock';
import TableTennis from 'lucide-react-native/icons/table-tennis';
import TennisBall from 'lucide-react-native/icons/tennis-ball';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Glyph } from './Icon';
import { isCramped } from './room';
import { useIsDark } from './theme';

/** Drawn to Lucide's grid and stroke, for the sports that it lacks. */
function drawn(path: string): Glyph {
  return function Drawing({ color, size }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={path}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    );
  };
}

const PadelBat = drawn(
  'M14 3a7 7 0 1 0 0 14a7 7 0 0 0 0-14M9 15l-6 6M14 7.5v.01M14 12.5v.01M11.5 10v.01M16.5 10v.01',
);
const DoubleDotBall = drawn(
  'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12.5 7.5a.5.5 0 1 0 .01 0M16 10.5a.5.5 0 1 0 .01 0',
);
const TeardropRacket = drawn(
  'M7.5 16.5c1-4 .5-8.5 3.5-11.5a5.66 5.66 0 0 1 8 8c-3 3-7.5 2.5-11.5 3.5L3 21M19.5 18a2 2 0 1 0 .01 0M12 8l4 4M12 12l4-4',
);

export const SPORT_MARKS: Record<Sport, { glyph: Glyph; hue: number }> = {
  tennis: { glyph: TennisBall, hue: 78 },
  padel: { glyph: PadelBat, hue: 205 },
  squash: { glyph: DoubleDotBall, hue: 32 },
  racketball: { glyph: TeardropRacket, hue: 255 },
  tableTennis: { glyph: TableTennis, hue: 355 },
  badminton: { glyph: Shuttlecock, hue: 172 },
};

export function SportMark({ sport, size = 40 }: { sport: Sport; size?: number }): ReactNode {
  const { glyph: Drawing, hue } = SPORT_MARKS[sport];
  const [ground, ink] = useIsDark() ? ['35%, 18%', '80%, 72%'] : ['70%, 90%', '75%, 28%'];
  if (isCramped()) return null;
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: `hsl(${hue}, ${ground})`,
        },
      ]}
    >
      <Drawing color={`hsl(${hue}, ${ink})`} size={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
