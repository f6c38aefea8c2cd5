import { useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Keeps its children upright as the phone turns, by the shorter way round. */
export default function Turning({ turn, children }) {
  const angle = useSharedValue(-turn);
  const target = useRef(-turn);

  useEffect(() => {
    const fullTurns = Math.round((target.current + turn) / 360);
    target.current = fullTurns * 360 - turn;
    angle.set(withTiming(target.current, { duration: 200 }));
  }, [angle, turn]);

  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
