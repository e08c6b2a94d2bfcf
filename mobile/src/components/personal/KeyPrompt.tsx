import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useKeyAdvice } from '@/hooks/useKeyAdvice';
import { t } from '@/i18n';
import { useKeyState } from '@/stores/keyState';

import { Notice } from '../Notice';

import type { Action } from '../Button';
import type { IconShape } from '../Icon';
import type { FeedKind } from '@evenbrief/core/following/types';
import type { ReactNode } from 'react';

interface Prompt {
  icon: IconShape;
  title: string;
  message: string;
  action?: Action;
}

/** What stands between the reader's key and new stories, if anything. */
export function useKeyPrompt(kind: FeedKind): Prompt | undefined {
  const { status, obstacle } = useKeyState();
  const { title, advice } = useKeyAdvice();
  const action = {
    label: t(status === 'none' ? 'personal.prompt.setUp' : 'personal.prompt.fix'),
    onPress: () => router.navigate('/key-setup'),
  };
  if (status === 'none' || status === 'invalid') {
    const message = t(`personal.prompt.${status === 'invalid' ? status : kind}`);
    return { icon: KeyRound, title: t('personal.prompt.title'), message, action };
  }
  if (obstacle) return { icon: KeyRound, title, message: advice, action };
  return status === 'quota' ? { icon: Hourglass, title, message: advice } : undefined;
}

export function KeyPrompt({ kind }: { kind: FeedKind }): ReactNode {
  const prompt = useKeyPrompt(kind);
  return (
    prompt && <Notice {...prompt} tone={prompt.action ? 'action' : 'warning'} testID="key-prompt" />
  );
}
