import { Platform } from 'react-native';

import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { AbsentStory } from '@/components/story/AbsentStory';
import { StoryBody } from '@/components/story/StoryBody';
import { useStory } from '@/hooks/useStory';
import { t } from '@/i18n';
import { shareStory } from '@/utils/storyLinks';

import type { ReactNode } from 'react';

export function StoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useStory(id);
  const { story } = lookup;

  const share = story && (
    <IconButton
      icon={Platform.OS === 'android' ? Share2 : Share}
      label={t('story.share.action')}
      onPress={() => shareStory(story)}
      testID="share"
    />
  );
  return (
    <Screen testID="story-screen" actions={share}>
      {lookup.story ? <StoryBody key={id} story={lookup.story} /> : <AbsentStory {...lookup} />}
    </Screen>
  );
}
