import { StyleSheet, View } from 'react-native';

import { FONTS } from '@/theme';

import { Text } from '../Text';

import type { Tone } from '@/theme';
import type { ReactNode } from 'react';

interface BulletsProps {
  facts: string[];
  tone?: Tone;
  /** Marks the facts as additions. */
  areNew?: boolean;
}

export function Bullets({ facts, tone, areNew }: BulletsProps): ReactNode {
  // Keyed by position, so that a recycled card reuses its views.
  return facts.map((fact, index) => (
    <View key={index} style={styles.fact}>
      <Text aria-hidden variant="note" tone={areNew ? 'success' : 'action'} style={styles.bullet}>
        {areNew ? '+' : '•'}
      </Text>
      <Text variant="note" tone={tone} style={styles.words} testID="bullet">
        {fact}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 6 },
  bullet: { fontFamily: FONTS.extrabold, lineHeight: 19 },
  words: { flex: 1, lineHeight: 19, letterSpacing: -0.2 },
});
