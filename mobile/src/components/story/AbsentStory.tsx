import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { Skeleton, SkeletonBar, SkeletonCard } from '../Skeleton';

import type { Action } from '../Button';
import type { StoryAbsence } from '@/hooks/useStory';
import type { ReactNode } from 'react';

const ICONS = {
  muted: EyeOff,
  withdrawn: FileX,
  missing: SearchX,
  offline: WifiOff,
  failed: CloudOff,
};

interface AbsentStoryProps {
  absence: StoryAbsence;
  retry: () => void;
}

function nextStep({ absence, retry }: AbsentStoryProps): Action {
  if (absence === 'failed') return { label: t('timeline.empty.tryAgain'), onPress: retry };
  if (absence === 'muted') {
    return { label: t('timeline.empty.reviewMutes'), onPress: () => router.navigate('/mutes') };
  }
  return { label: t('timeline.backToTimeline'), onPress: () => router.dismissTo('/') };
}

/** Stands where a story would, and says why it is not there. */
export function AbsentStory(props: AbsentStoryProps): ReactNode {
  const { absence } = props;
  if (absence === 'loading') {
    return (
      <Skeleton testID="story-loading">
        <SkeletonBar width="95%" height={26} />
        <SkeletonBar width="70%" height={26} />
        <SkeletonBar width="35%" height={22} />
        <SkeletonCard />
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon={ICONS[absence]}
      title={t(`story.absent.${absence}.title`)}
      message={t(`story.absent.${absence}.message`)}
      action={nextStep(props)}
      testID={`story-${absence}`}
    />
  );
}
