import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

import { Notice } from '../Notice';

import type { FailedCheck } from '@/services/personal/key/validateKey';
import type { ReactNode } from 'react';

function verdictOf({ outcome, error }: FailedCheck): 'invalid' | 'blocked' | 'undecided' | 'quota' {
  if (outcome === 'not-taken' && error.kind === 'invalid-key') return 'invalid';
  if (error.obstacle) return 'blocked';
  return outcome === 'undecided' ? outcome : 'quota';
}

function adviceOn(check: FailedCheck): string | undefined {
  const { obstacle } = check.error;
  if (obstacle === 'unknown-model') {
    return `${t('personal.key.obstacles.unknown-model.title')}. ${t('personal.key.obstacles.unknown-model.advice')}`;
  }
  if (obstacle) return t(`personal.key.obstacles.${obstacle}.advice`);
  const verdict = verdictOf(check);
  if (verdict === 'invalid') return t('personal.key.explanations.invalid');
  return verdict === 'quota' ? t('personal.key.failedCheck.tryLater') : undefined;
}

interface FailedCheckNoticeProps {
  check: FailedCheck;
  hasSavedKey: boolean;
  onListModels(): void;
}

/** Names the key that was tried, which may not be the one that the status card is about. */
export function FailedCheckNotice({
  check,
  hasSavedKey,
  onListModels,
}: FailedCheckNoticeProps): ReactNode {
  const { error, ending, isSavedKey } = check;
  const isOffline = !useIsOnline() && error.kind === 'unavailable';
  const verdict = verdictOf(check);
  const paragraphs = [
    adviceOn(check),
    isOffline
      ? t('personal.key.failedCheck.offline')
      : t('personal.key.reason', { reason: error.message }),
    hasSavedKey && t(`personal.key.failedCheck.${isSavedKey ? 'savedModelKept' : 'savedKept'}`),
  ];
  const mayBeTheModel = !!error.obstacle && error.obstacle !== 'region';
  return (
    <Notice
      testID="failed-check"
      icon={CircleAlert}
      tone={verdict === 'invalid' ? 'danger' : 'warning'}
      title={t(`personal.key.failedCheck.${verdict}`, { ending })}
      message={paragraphs.filter(Boolean).join('\n')}
      action={
        mayBeTheModel
          ? { label: t('personal.key.models.choose'), onPress: onListModels }
          : undefined
      }
    />
  );
}
