import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const TURN_MS = 6000;

export interface Rotation {
  index: number;
  isTurning: boolean;
  isFirstTurn: boolean;
  pause: () => void;
  next: () => void;
}

/** Takes turns among this many things. For someone who asks for less motion, it starts paused. */
export function useRotation(total: number): Rotation {
  const [turn, setTurn] = useState(0);
  const [isTurning, setTurning] = useState(true);
  const isInView = useIsFocused();

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setTurning(!isReduced));
  }, []);
  useEffect(() => {
    if (!isTurning || !isInView || total < 2) return;
    const timer = setInterval(() => setTurn((last) => last + 1), TURN_MS);
    return () => clearInterval(timer);
  }, [isTurning, isInView, total]);

  return {
    index: turn % total,
    isTurning,
    isFirstTurn: turn === 0,
    pause: () => setTurning(false),
    next: () => setTurn(turn + 1),
  };
}
