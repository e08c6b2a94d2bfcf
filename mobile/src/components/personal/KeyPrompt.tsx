import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { useKeyState } from '@/stores/keyState';
import { formatMoment } from '@/utils/formatTime';

import { Notice } from '../Notice';

import type { Action } from '../Button';
import type { IconShape } from '../Icon';
import type { FeedKind } from '@/services/personal/feeds/feed';
import type { ReactNode } from 'react';

interface Prompt {
  icon: IconShape;
  title: string;
  message: string;
  action?: Action;
}

/** What stands between the reader's key and new stories, if anything. */
export function useKeyPrompt(kind: FeedKind): Prompt | undefined {
  const { status, waitUntil } = useKeyState();
  const today = useToday();
  if (status === 'valid') return undefined;
  if (status === 'quota') {
    return {
      icon: Hourglass,
      title: t('personal.key.states.quota'),
      message: t('personal.key.explanations.quota', { time: formatMoment(waitUntil, today) }),
    };
  }
  return {
    icon: KeyRound,
    title: t('personal.prompt.title'),
    message: t(`personal.prompt.${status === 'invalid' ? status : kind}`),
    action: {
      label: t(status === 'invalid' ? 'personal.prompt.fix' : 'personal.prompt.setUp'),
      onPress: () => router.navigate('/key-setup'),
    },
  };
}

export function KeyPrompt({ kind }: { kind: FeedKind }): ReactNode {
  const prompt = useKeyPrompt(kind);
  return (
    prompt && <Notice {...prompt} tone={prompt.action ? 'action' : 'warning'} testID="key-prompt" />
  );
}
