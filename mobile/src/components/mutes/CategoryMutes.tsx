import { StyleSheet } from 'react-native';

import { CATEGORIES } from '@evenbrief/core/contract/categories';

import { useMuteActions } from '@/hooks/useMuteActions';
import { t } from '@/i18n';
import { SPACE } from '@/theme';

import { Card } from '../Card';
import { Section } from '../Section';
import { CategoryToggle } from './CategoryToggle';

import type { ReactNode } from 'react';

export function CategoryMutes(): ReactNode {
  const { isMuted, toggle } = useMuteActions();
  return (
    <Section
      title={t('mutes.categories.choose')}
      footer={t('mutes.categories.hint')}
      testID="category-mutes"
    >
      <Card style={styles.grid}>
        {CATEGORIES.map((category) => {
          const rule = { kind: 'category', value: category } as const;
          return (
            <CategoryToggle
              key={category}
              category={category}
              muted={isMuted(rule)}
              onPress={() => toggle(rule)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.sm },
});
