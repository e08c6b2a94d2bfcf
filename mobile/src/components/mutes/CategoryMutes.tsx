import { StyleSheet } from 'react-native';

import { CATEGORIES } from '@evenbrief/core/contract/categories';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { mute, unmute } from '@/services/muting';
import { SPACE } from '@/theme';

import { Card } from '../Card';
import { Section } from '../Section';
import { CategoryToggle } from './CategoryToggle';

import type { ReactNode } from 'react';

export function CategoryMutes(): ReactNode {
  const mutes = useMuteFilter();
  return (
    <Section
      title={t('mutes.categories.choose')}
      footer={t('mutes.categories.hint')}
      testID="category-mutes"
    >
      <Card style={styles.grid}>
        {CATEGORIES.map((category) => {
          const muted = mutes.mutesCategory(category);
          return (
            <CategoryToggle
              key={category}
              category={category}
              muted={muted}
              onPress={() => (muted ? unmute : mute)({ kind: 'category', value: category })}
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
