import { View } from 'react-native';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { t } from '@/i18n';
import { CATEGORY_COLORS, RADIUS, SPACE, themedStyles, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { Category } from '@evenbrief/core/contract/categories';
import type { ReactNode } from 'react';

interface CategoryToggleProps {
  category: Category;
  muted: boolean;
  onPress: () => void;
}

/** A pill that loses its colour when muted. It keeps its width, so its neighbours never move. */
export function CategoryToggle({ category, muted, onPress }: CategoryToggleProps): ReactNode {
  const styles = useStyles();
  const color = CATEGORY_COLORS[category][useTheme().scheme];
  const name = t(`categories.${category}`);
  const tone = muted ? 'secondary' : 'onAction';
  return (
    <Touchable
      role="checkbox"
      label={t('mutes.muteNamed', { name })}
      checked={muted}
      feedback="fade"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, !muted && { backgroundColor: color, borderColor: color }]}>
        <Icon as={muted ? EyeOff : Eye} size={16} tone={tone} />
        <Text variant="label" tone={tone} style={[styles.name, muted && styles.struck]}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
