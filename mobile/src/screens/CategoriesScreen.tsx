import { CategoryMutes } from '@/components/mutes/CategoryMutes';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';

import type { ReactNode } from 'react';

export function CategoriesScreen(): ReactNode {
  return (
    <Screen title={t('mutes.categories.title')} testID="categories-screen">
      <CategoryMutes />
    </Screen>
  );
}
