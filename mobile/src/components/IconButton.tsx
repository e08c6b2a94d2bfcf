import { RADIUS, themedStyles, TOUCH_TARGET } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

import type { Action } from './Button';
import type { IconShape } from './Icon';
import type { Tone } from '@/theme';
import type { ReactNode } from 'react';

interface IconButtonProps extends Action {
  icon: IconShape;
  /** `raised` floats on the page, and `plain` sits inside a card. */
  variant?: 'raised' | 'plain';
  tone?: Tone;
  disabled?: boolean;
  goesAway?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  onPress,
  variant = 'raised',
  tone,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.disc, styles[variant], props.disabled && styles.disabled]}
      {...props}
    >
      <Icon as={icon} size={TOUCH_TARGET / 2} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
  plain: {},
  disabled: { opacity: 0.4 },
}));
