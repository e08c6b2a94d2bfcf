import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

import type { Action } from './Button';
import type { IconShape } from './Icon';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message: string;
  action?: Action;
  testID?: string;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, action, testID }: EmptyStateProps): ReactNode {
  return (
    <View testID={testID} style={styles.state}>
      <IconDisc icon={icon} size={120} />
      <View style={styles.words}>
        <Text heading variant="title" centered>
          {title}
        </Text>
        <Text tone="secondary" centered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.xxl, paddingVertical: 40, paddingHorizontal: SPACE.lg },
  words: { width: '100%', maxWidth: 420, gap: SPACE.sm },
  action: { minWidth: 200 },
});
