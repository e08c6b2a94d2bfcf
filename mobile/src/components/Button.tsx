import { ActivityIndicator } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE, themedStyles, TOUCH_TARGET, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import type { IconShape } from './Icon';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Action {
  label: string;
  onPress: () => void;
}

const TONES = {
  primary: 'onAction',
  danger: 'onDanger',
  outline: 'text',
  plain: 'action',
} as const;

interface ButtonProps extends Action {
  /** The spoken name, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  variant?: keyof typeof TONES;
  icon?: IconShape;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  goesAway?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  goesAway,
  style,
  testID,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[variant];
  return (
    <Touchable
      label={spokenLabel}
      onPress={() => onPress()}
      disabled={disabled || busy}
      goesAway={goesAway}
      aria-busy={busy}
      testID={testID}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon as={icon} size={compact ? 16 : 20} tone={tone} />
      )}
      <Text variant={compact ? 'label' : 'heading'} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xxl,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg },
  primary: { backgroundColor: colors.action },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1, borderColor: colors.outline },
  plain: {},
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
