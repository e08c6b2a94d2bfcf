import { t } from '@/i18n';
import { isWaitingForQuota } from '@/services/personal/key/allowance';
import { useKeyState } from '@/stores/keyState';
import { formatMoment } from '@/utils/formatTime';

import { useToday } from './useToday';

/** The saved key's state in words, with what the reader can do about it. */
export function useKeyAdvice(): { title: string; advice: string } {
  const { status, obstacle, waitUntil } = useKeyState();
  const today = useToday();
  const title = t(`personal.key.states.${status}`);
  if (obstacle) {
    return {
      title: status === 'invalid' ? title : t(`personal.key.obstacles.${obstacle}.title`),
      advice: t(`personal.key.obstacles.${obstacle}.advice`),
    };
  }
  if (status !== 'quota') return { title, advice: t(`personal.key.explanations.${status}`) };
  const advice = isWaitingForQuota()
    ? t('personal.key.explanations.quota', { time: formatMoment(waitUntil, today) })
    : t('personal.key.explanations.quotaOver');
  return { title, advice };
}
