import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { t } from '@/i18n';
import { NATIVE_DRIVER, RADIUS, SPACE, useTheme } from '@/theme';

import { Card } from './Card';

import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';

const PULSE_MS = 3000;

interface SkeletonProps {
  label?: string;
  testID?: string;
  children: ReactNode;
}

/** Stands where content will appear, in that content's shape. */
export function Skeleton({
  label = t('common.loading'),
  testID,
  children,
}: SkeletonProps): ReactNode {
  const still = useIsMotionReduced();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });

  useEffect(() => {
    if (still) return;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_MS, ...NATIVE_DRIVER })
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      testID={testID}
      style={[styles.stack, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBarProps {
  width: DimensionValue;
  height?: number;
}

export function SkeletonBar({ width, height = 12 }: SkeletonBarProps): ReactNode {
  const backgroundColor = useTheme().colors.line;
  return <View style={[styles.bar, { width, height, backgroundColor }]} />;
}

export function SkeletonCard(): ReactNode {
  return (
    <Card style={styles.stack}>
      <SkeletonBar width="35%" height={20} />
      <SkeletonBar width="95%" height={16} />
      <SkeletonBar width="70%" height={16} />
      <SkeletonBar width="90%" />
      <SkeletonBar width="85%" />
      <SkeletonBar width="55%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  bar: { borderRadius: RADIUS.sm, opacity: 0.6 },
});
