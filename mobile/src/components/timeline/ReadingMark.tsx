import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';

import { t } from '@/i18n';

import { Tag } from '../Tag';

import type { ReadingState } from '@/hooks/timeline/useReadingState';
import type { ReactNode } from 'react';

interface ReadingMarkProps {
  state: ReadingState;
  isDeveloping: boolean;
}

/** The one thing that a reader most needs to know about a story's state, if anything. */
export function ReadingMark({ state, isDeveloping }: ReadingMarkProps): ReactNode {
  if (state.isCorrected) return <Tag label={t('timeline.card.corrected')} tone="warning" />;
  if (state.newFacts > 0) {
    return <Tag label={t('timeline.card.newFacts', { count: state.newFacts })} tone="success" />;
  }
  if (state.isRead) return <Tag label={t('timeline.card.read')} tone="secondary" icon={Check} />;
  if (state.isNew) return <Tag label={t('timeline.card.isNew')} testID="new-mark" />;
  return isDeveloping && <Tag label={t('story.developing')} tone="warning" icon={Activity} />;
}
