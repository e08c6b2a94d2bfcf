import { useOwnership } from '@/hooks/useOwnership';
import { t } from '@/i18n';

import { Tag } from '../Tag';

import type { ReactNode } from 'react';

export function OwnershipTag({ publisher }: { publisher: string }): ReactNode {
  const ownership = useOwnership(publisher);
  if (!ownership) return null;
  return (
    <Tag
      label={t(`story.sources.ownership.${ownership}`)}
      tone={ownership === 'state' ? 'warning' : 'secondary'}
      testID="ownership"
    />
  );
}
