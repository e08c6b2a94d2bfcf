import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TINTS, useTheme } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

import type { Action } from './Button';
import type { IconShape } from './Icon';
import type { StatusTone } from '@/theme';
import type { ReactNode } from 'react';

interface NoticeProps {
  icon: IconShape;
  tone?: StatusTone;
  title?: string;
  message: string;
  action?: Action;
  testID?: string;
}

/** A tinted strip that stays in the page for as long as what it says is true. */
export function Notice({
  icon,
  tone = 'action',
  title,
  message,
  action,
  testID,
}: NoticeProps): ReactNode {
  const backgroundColor = useTheme().colors[TINTS[tone]];
  return (
    <View testID={testID} aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon as={icon} tone={tone} />
      <View style={styles.words}>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="note">{message}</Text>
        {action && <Button {...action} compact goesAway style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
  },
  words: { flex: 1, gap: SPACE.xs },
  action: { alignSelf: 'flex-start', marginTop: SPACE.sm, marginBottom: SPACE.xs },
});
