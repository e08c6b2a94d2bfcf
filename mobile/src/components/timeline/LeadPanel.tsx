import { StyleSheet, View } from 'react-native';

import { RADIUS, ThemeContext, THEMES, useTheme } from '@/theme';
import { categoryLook } from '@/theme/categoryLook';
import { LEAD_GROUND, LEAD_RING_OPACITY } from '@/theme/palette';

import type { ReactNode } from 'react';

const RINGS = [340, 226, 124];
const SUN = 48;
/** How far the middle of the rings is from the panel's top and right edges. */
const CENTRE = 40;

/** Keeps a panel's first line clear of the category's picture. */
export const LEAD_GLYPH_ROOM = { minHeight: 48, paddingRight: 56 } as const;

const centred = (size: number) =>
  ({ position: 'absolute', top: CENTRE - size / 2, right: CENTRE - size / 2 }) as const;

interface LeadPanelProps {
  category: string;
  children: ReactNode;
}

/** The deep blue ground of the story that matters most, with its category rising like a sun. */
export function LeadPanel({ category, children }: LeadPanelProps): ReactNode {
  const { scheme, shadows } = useTheme();
  const { color, Shape } = categoryLook(category, 'dark');
  return (
    <View
      testID="lead"
      style={[styles.panel, { backgroundColor: LEAD_GROUND[scheme], boxShadow: shadows.card }]}
    >
      <View aria-hidden style={styles.picture}>
        {RINGS.map((size) => (
          <View key={size} style={[styles.ring, centred(size), { width: size, height: size }]} />
        ))}
        <View style={[styles.sun, centred(SUN), { backgroundColor: color }]}>
          <Shape size={SUN / 2} color={LEAD_GROUND[scheme]} />
        </View>
      </View>
      <ThemeContext value={THEMES.dark}>{children}</ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.xl },
  picture: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    pointerEvents: 'none',
  },
  ring: {
    borderRadius: RADIUS.pill,
    backgroundColor: THEMES.dark.colors.action,
    opacity: LEAD_RING_OPACITY,
  },
  sun: {
    width: SUN,
    height: SUN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
