import { CATEGORIES } from '@evenbrief/core/contract/categories';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { splitKeywords } from '@evenbrief/core/filtering/keywords';

import { t } from '@/i18n';
import { addMute, isSameMute, removeMute, restoreMute, usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';
import { tapFeedback } from '@/utils/haptics';

import type { MuteOutcome } from '@/stores/preferences';
import type { MuteRule } from '@evenbrief/core/contract/profile';

const MOST_NAMED = 3;

export function muteName({ kind, value }: MuteRule): string {
  if (kind === 'keyword') return t('mutes.keywords.quoted', { keyword: value });
  const category = kind === 'category' && CATEGORIES.find((each) => each === value);
  return category ? t(`categories.${category}`) : value;
}

type Refusal = Exclude<MuteOutcome, 'added'>;

function refusalOf(outcome: Refusal, rule: MuteRule): string {
  switch (outcome) {
    case 'duplicate':
      return t('mutes.duplicate', { name: muteName(rule) });
    case 'limit':
      return t('mutes.limit', { limit: LIMITS.mutes });
    case 'invalid':
      return t('mutes.invalid', { limit: LIMITS.muteMaxLength });
  }
}

function offerUndo(message: string, undo: () => void): void {
  tapFeedback();
  showToast({ message, action: { label: t('common.undo'), onPress: undo } });
}

/** Mutes what it can, under one Undo. Answers with the rules that it could not add, and why. */
function muteAll(rules: MuteRule[]): { rule: MuteRule; outcome: Refusal }[] {
  const outcomes = rules.map((rule) => ({ rule, outcome: addMute(rule) }));
  const added = outcomes.flatMap(({ rule, outcome }) => (outcome === 'added' ? rule : []));
  if (added.length > 0) {
    const name =
      added.length > MOST_NAMED
        ? t('mutes.keywords.many', { count: added.length })
        : added.map(muteName).join(', ');
    offerUndo(t('mutes.added', { name }), () => added.forEach(removeMute));
  }
  return outcomes.flatMap(({ rule, outcome }) => (outcome === 'added' ? [] : { rule, outcome }));
}

export function mute(rule: MuteRule): void {
  const [refused] = muteAll([rule]);
  if (refused) showToast({ message: refusalOf(refused.outcome, rule), tone: 'danger' });
}

/** Mutes each keyword of a typed list. If some are refused, it says why and what is left to mend. */
export function muteKeywords(typed: string): { left: string; reason: string } | null {
  const keywords = splitKeywords(typed);
  if (keywords.length === 0) {
    return { left: typed, reason: t('mutes.invalid', { limit: LIMITS.muteMaxLength }) };
  }
  const refused = muteAll(keywords.map((value) => ({ kind: 'keyword', value })));
  // One that was muted already is worth a word only if nothing else came of the list.
  const left =
    refused.length === keywords.length
      ? refused
      : refused.filter(({ outcome }) => outcome !== 'duplicate');
  if (!left[0]) return null;
  return {
    left: left.map(({ rule }) => rule.value).join(', '),
    reason: refusalOf(left[0].outcome, left[0].rule),
  };
}

export function unmute(rule: MuteRule): void {
  const saved = usePreferences.getState().mutes.find((each) => isSameMute(each, rule));
  if (!saved) return;
  removeMute(saved);
  offerUndo(t('mutes.removed', { name: muteName(saved) }), () => restoreMute(saved));
}
