import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { usePlayback } from '@/stores/playback';
import { NATIVE_DRIVER, RADIUS, themedStyles } from '@/theme';

import type { ReactNode } from 'react';

const CYCLE_MS = 1400;
const MOMENTS = [0, 0.25, 0.5, 0.75, 1];
const HEIGHTS = [
  [0.5, 1, 0.35, 0.8, 0.5],
  [1, 0.4, 0.9, 0.5, 1],
  [0.7, 0.35, 0.6, 1, 0.7],
];

/** Three bars that move while the brief is heard. */
export function SoundBars(): ReactNode {
  const styles = useStyles();
  const [cycle] = useState(() => new Animated.Value(0));
  const isPlaying = usePlayback((playback) => playback.status === 'playing');
  const isMoving = !useIsMotionReduced() && isPlaying;

  useEffect(() => {
    if (!isMoving) return;
    const loop = Animated.loop(
      Animated.timing(cycle, {
        toValue: 1,
        duration: CYCLE_MS,
        easing: Easing.linear,
        ...NATIVE_DRIVER,
      })
    );
    loop.start();
    return () => loop.reset();
  }, [cycle, isMoving]);

  return (
    <View aria-hidden style={styles.bars}>
      {HEIGHTS.map((outputRange, index) => {
        const scaleY = cycle.interpolate({ inputRange: MOMENTS, outputRange });
        return <Animated.View key={index} style={[styles.bar, { transform: [{ scaleY }] }]} />;
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', gap: 2 },
  bar: { width: 3, height: 16, borderRadius: RADIUS.pill, backgroundColor: colors.action },
}));
