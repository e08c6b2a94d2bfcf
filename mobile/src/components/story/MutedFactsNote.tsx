import { StyleSheet, View } from 'react-native';

import EyeOff from 'lucide-react-native/icons/eye-off';

import { t } from '@/i18n';
import { SPACE } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

import type { ReactNode } from 'react';

export function MutedFactsNote(): ReactNode {
  return (
    <View style={styles.line}>
      <Icon as={EyeOff} size={14} tone="secondary" />
      <Text variant="meta" tone="secondary" style={styles.words}>
        {t('story.facts.muted')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
