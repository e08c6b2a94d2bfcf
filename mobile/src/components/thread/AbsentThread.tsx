import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { Skeleton, SkeletonBar, SkeletonCard } from '../Skeleton';

import type { ThreadLookup } from '@/hooks/useThread';
import type { ReactNode } from 'react';

const ICONS = { muted: EyeOff, missing: SearchX, offline: WifiOff, failed: CloudOff };

/** Stands where a thread would, and says why it is not there. */
export function AbsentThread({ status, isMuted, retry }: ThreadLookup): ReactNode {
  if (status === 'loading') {
    return (
      <Skeleton testID="thread-loading">
        <SkeletonBar width="70%" height={26} />
        <SkeletonCard />
        <SkeletonCard />
      </Skeleton>
    );
  }
  const known = status === 'whole' ? 'missing' : status;
  const reason = isMuted ? 'muted' : known;
  const home = { label: t('timeline.backToTimeline'), onPress: () => router.dismissTo('/') };
  const actions = {
    muted: { label: t('timeline.empty.reviewMutes'), onPress: () => router.navigate('/mutes') },
    failed: { label: t('timeline.empty.tryAgain'), onPress: retry },
    missing: home,
    offline: home,
  };
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`thread.absent.${reason}.title`)}
      message={t(`thread.absent.${reason}.message`)}
      action={actions[reason]}
      testID={`thread-${reason}`}
    />
  );
}
