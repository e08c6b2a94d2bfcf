import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

import type { IconShape } from '../Icon';
import type { ReactNode } from 'react';

interface ExplanationProps {
  icon: IconShape;
  title: string;
  text: string;
}

export function Explanation({ icon, title, text }: ExplanationProps): ReactNode {
  return (
    <View style={styles.block}>
      <View style={styles.head}>
        <IconDisc icon={icon} size={40} />
        <Text heading variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm, padding: SPACE.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
});
