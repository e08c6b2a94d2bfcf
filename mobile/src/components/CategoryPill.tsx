import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { CATEGORY_COLORS, RADIUS, SPACE, useTheme } from '@/theme';

import { Text } from './Text';

import type { Category } from '@evenbrief/core/contract/categories';
import type { ReactNode } from 'react';

interface CategoryPillProps {
  category: Category;
  compact?: boolean;
  testID?: string;
}

export function CategoryPill({ category, compact, testID }: CategoryPillProps): ReactNode {
  const backgroundColor = CATEGORY_COLORS[category][useTheme().scheme];
  return (
    <View testID={testID} style={[styles.pill, compact && styles.compact, { backgroundColor }]}>
      <Text variant="tag" tone="onAction">
        {t(`categories.${category}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  compact: { paddingVertical: 2, paddingHorizontal: SPACE.sm },
});
