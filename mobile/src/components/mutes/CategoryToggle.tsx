import { View } from 'react-native';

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

/** A tile that loses its colour when muted. It keeps its size, so its neighbours never move. */
export function CategoryToggle({ category, muted, onPress }: CategoryToggleProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = CATEGORY_COLORS[category][useTheme().scheme];
  const name = t(`categories.${category}`);
  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        label={t('mutes.muteNamed', { name })}
        checked={muted}
        onPress={onPress}
        style={[styles.tile, muted && styles.muted]}
      >
        {muted ? (
          <Icon as={EyeOff} size={16} tone="action" />
        ) : (
          <View style={[styles.dot, { backgroundColor }]} />
        )}
        <Text
          variant="label"
          tone={muted ? 'secondary' : 'text'}
          style={[styles.name, muted && styles.struck]}
        >
          {name}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Two to a line, unless a name needs more than half.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: SPACE.xs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  muted: { borderColor: colors.action, backgroundColor: colors.tint },
  dot: { width: 12, height: 12, margin: 2, borderRadius: RADIUS.pill },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
