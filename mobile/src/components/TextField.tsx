import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { FONTS, MAX_TEXT_SCALE, RADIUS, SPACE, themedStyles, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

import type { IconShape } from './Icon';
import type { ComponentProps, ReactNode } from 'react';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  /** Speaks the label without showing it, for a field whose icon and placeholder say enough. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconShape;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelHidden,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon as={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.action}
          style={styles.input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {!!error && (
        <Text role="alert" variant="tag" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="meta" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: SPACE.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: SPACE.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
