import { CATEGORIES } from '@evenbrief/core/contract/categories';
import { LIMITS } from '@evenbrief/core/contract/limits';

import { t } from '@/i18n';
import { addMute, isSameMute, removeMute, restoreMute, usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';
import { tapFeedback } from '@/utils/haptics';

import type { MuteOutcome } from '@/stores/preferences';
import type { MuteRule } from '@evenbrief/core/contract/profile';

export function muteName({ kind, value }: MuteRule): string {
  if (kind === 'keyword') return t('mutes.keywords.quoted', { keyword: value });
  const category = kind === 'category' && CATEGORIES.find((each) => each === value);
  return category ? t(`categories.${category}`) : value;
}

function refusalOf(outcome: MuteOutcome, rule: MuteRule): string | null {
  switch (outcome) {
    case 'added':
      return null;
    case 'duplicate':
      return t('mutes.duplicate', { name: muteName(rule) });
    case 'limit':
      return t('mutes.limit', { limit: LIMITS.mutes });
    case 'invalid':
      return t('mutes.invalid', { limit: LIMITS.muteMaxLength });
  }
}

function toastRefusal(message: string): void {
  showToast({ message, tone: 'danger' });
}

function offerUndo(message: string, undo: () => void): void {
  tapFeedback();
  showToast({ message, action: { label: t('common.undo'), onPress: undo } });
}

/** Mutes and offers Undo. If it cannot, it gives `refuse` the reason and answers false. */
export function mute(rule: MuteRule, refuse: (reason: string) => void = toastRefusal): boolean {
  const refusal = refusalOf(addMute(rule), rule);
  if (refusal) refuse(refusal);
  else offerUndo(t('mutes.added', { name: muteName(rule) }), () => removeMute(rule));
  return !refusal;
}

export function unmute(rule: MuteRule): void {
  const saved = usePreferences.getState().mutes.find((each) => isSameMute(each, rule));
  if (!saved) return;
  removeMute(saved);
  offerUndo(t('mutes.removed', { name: muteName(saved) }), () => restoreMute(saved));
}
