import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { Text } from './Text';

import type { ReactNode } from 'react';

export interface SectionProps {
  title?: string;
  footer?: string;
  testID?: string;
  children: ReactNode;
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text heading variant="label" tone="secondary" style={styles.caption}>
      {title}
    </Text>
  );
}

/** A part of a screen, with a small title above and fine print below. */
export function Section({ title, footer, testID, children }: SectionProps): ReactNode {
  return (
    <View testID={testID} style={styles.section}>
      {!!title && <SectionTitle title={title} />}
      {children}
      {!!footer && (
        <Text variant="meta" tone="secondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  caption: { paddingHorizontal: SPACE.xs },
});
