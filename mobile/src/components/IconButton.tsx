import { RADIUS, themedStyles, TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

import type { Action } from './Button';
import type { IconShape } from './Icon';
import type { Tone } from '@/theme';
import type { ReactNode } from 'react';

interface IconButtonProps extends Action {
  icon: IconShape;
  /** `raised` floats on the page, `plain` sits inside a card, `filled` is the main action. */
  variant?: 'raised' | 'plain' | 'filled';
  size?: number;
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  onPress,
  variant = 'raised',
  size = TOUCH_TARGET,
  tone = variant === 'filled' ? 'onAction' : 'text',
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[
        styles.disc,
        styles[variant],
        { width: size, height: size },
        props.disabled && styles.disabled,
      ]}
      {...props}
    >
      <Icon as={icon} size={size / 2} tone={tone} filled={variant === 'filled'} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
  filled: { backgroundColor: colors.action },
  plain: {},
  disabled: { opacity: 0.4 },
}));
