import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Newspaper from 'lucide-react-native/icons/newspaper';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useCoverage } from '@/hooks/timeline/useCoverage';
import { t } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { openSettings } from '@/stores/settingsSheet';
import { isOwnChip, whyChipIsOff } from '@/utils/timeline/chips';

import { EmptyState } from '../EmptyState';
import { PersonalEmptyState } from '../personal/PersonalEmptyState';
import { Skeleton, SkeletonCard } from '../Skeleton';

import type { Action } from '../Button';
import type { IconShape } from '../Icon';
import type { Days } from '@/hooks/timeline/useDays';
import type { TimelineChip } from '@/utils/timeline/chips';
import type { ReactNode } from 'react';

type Reason =
  | 'offline'
  | 'unsaved'
  | 'quietOrMuted'
  | 'retrying'
  | 'failed'
  | 'globalOff'
  | 'nationalOff'
  | 'uncovered'
  | 'muted'
  | 'quiet';

const explain = (reason: Reason, icon: IconShape, action?: Action): ReactNode => (
  <EmptyState
    icon={icon}
    title={t(`timeline.empty.${reason}.title`)}
    message={t(`timeline.empty.${reason}.message`)}
    action={action}
    testID="timeline-empty"
  />
);

interface TimelineEmptyStateProps {
  chip: TimelineChip;
  days: Days;
  /** The phone holds stories for this chip, so it is the mutes that have emptied the list. */
  hasHiddenStories: boolean;
  onRefresh: () => void;
}

/** Says why a chip has no stories, or shows skeletons while that is not yet known. */
export function TimelineEmptyState(props: TimelineEmptyStateProps): ReactNode {
  const { chip, days, hasHiddenStories, onRefresh } = props;
  const whyOff = whyChipIsOff(chip, useCoverage());
  const hasMutes = usePreferences((preferences) => preferences.mutes.length > 0);
  const reviewMutes = {
    label: t('timeline.empty.reviewMutes'),
    onPress: () => router.navigate('/mutes'),
  };

  if (whyOff === 'uncovered') {
    const onPress = (): void => router.navigate('/country');
    return explain(whyOff, Flag, { label: t('timeline.empty.chooseCountry'), onPress });
  }
  if (whyOff) {
    const action = { label: t('timeline.empty.changeCoverage'), onPress: openSettings };
    return explain(whyOff, whyOff === 'globalOff' ? Globe : Flag, action);
  }
  if (hasHiddenStories) return explain('muted', EyeOff, reviewMutes);
  if (isOwnChip(chip)) return <PersonalEmptyState kind={chip} />;

  if (days.connection === 'offline' && days.isRestored) {
    return explain(days.stories.length > 0 ? 'unsaved' : 'offline', WifiOff);
  }
  if (days.connection === 'retrying') return explain('retrying', Hourglass);
  if (days.connection === 'failed') {
    return explain('failed', CloudOff, { label: t('timeline.empty.tryAgain'), onPress: onRefresh });
  }
  if (days.unansweredDay !== null) {
    return (
      <Skeleton testID="timeline-loading">
        <SkeletonCard />
        <SkeletonCard />
        <SkeletonCard />
      </Skeleton>
    );
  }
  // The server leaves muted stories out without saying so.
  if (hasMutes) return explain('quietOrMuted', EyeOff, reviewMutes);
  return explain('quiet', Newspaper, { label: t('timeline.empty.checkAgain'), onPress: onRefresh });
}
