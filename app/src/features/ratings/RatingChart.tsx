import type { RatingTrend } from '@league/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { count, nameDay, Row, Stack, Text, useTheme } from '../../ui';
import { useToday } from '../clubs/currentClub';
import { describeTrend } from './wording';

const HEIGHT = 120;
// Half a label's height, so that the top and bottom lines meet their labels.
const INSET = 10;
const ROUND_TO = 50;

/** A rating, match by match. */
export function RatingChart({ trend }: { trend: RatingTrend }): ReactNode {
  const { accent, accentSoft, card, line } = useTheme();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const { history, since, value } = trend;
  const last = history.length - 1;

  const low = Math.floor((Math.min(...history) - 1) / ROUND_TO) * ROUND_TO;
  const high = Math.ceil((Math.max(...history) + 1) / ROUND_TO) * ROUND_TO;
  const x = (index: number): number => 2 + (index / last) * (width - INSET);
  const y = (rating: number): number =>
    INSET + ((high - rating) / (high - low)) * (HEIGHT - 2 * INSET);
  const points = history.map((rating, index) => `${x(index)},${y(rating)}`).join(' ');

  return (
    <Stack gap="xs" accessible role="img" aria-label={describeTrend(trend)}>
      <Row gap="xs">
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              <Polygon
                points={`${x(0)},${y(low)} ${points} ${x(last)},${y(low)}`}
                fill={accentSoft}
              />
              {[high, low].map((rating) => (
                <Line key={rating} x1={0} x2={width} y1={y(rating)} y2={y(rating)} stroke={line} />
              ))}
              <Polyline
                points={points}
                fill="none"
                stroke={accent}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <Circle
                cx={x(last)}
                cy={y(value)}
                r={5}
                fill={accent}
                stroke={card}
                strokeWidth={2}
              />
            </Svg>
          )}
        </View>
        <View style={[styles.scale, styles.apart]}>
          {[high, low].map((rating) => (
            <Text key={rating} variant="small" colour="muted" figures>
              {rating}
            </Text>
          ))}
        </View>
      </Row>
      <Row wrap style={styles.apart}>
        <Text variant="small" colour="muted">
          {nameDay(since, today)}
        </Text>
        <Text variant="small" colour="muted">
          {count(last, 'match', 'matches')}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, height: HEIGHT },
  scale: { minHeight: HEIGHT },
  apart: { justifyContent: 'space-between' },
});
