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

import { EmptyState } from '../EmptyState';
import { PersonalEmptyState } from '../personal/PersonalEmptyState';
import { Skeleton, SkeletonCard } from '../Skeleton';

import type { Action } from '../Button';
import type { IconShape } from '../Icon';
import type { Days } from '@/hooks/timeline/useDays';
import type { TimelineChip } from '@/utils/timeline/chips';
import type { ReactNode } from 'react';

type Reason =
  'offline' | 'retrying' | 'failed' | 'globalOff' | 'nationalOff' | 'uncovered' | 'muted' | 'quiet';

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
  onRefresh: () => void;
}

/** Says why a chip has no stories, or shows skeletons while that is not yet known. */
export function TimelineEmptyState({ chip, days, onRefresh }: TimelineEmptyStateProps): ReactNode {
  const { scope, lacksCountry } = useCoverage();
  const hasMutes = usePreferences((preferences) => preferences.mutes.length > 0);
  const changeCoverage = { label: t('timeline.empty.changeCoverage'), onPress: openSettings };

  if (chip === 'local' || chip === 'topic') return <PersonalEmptyState kind={chip} />;
  if (chip === 'global' && scope === 'national') return explain('globalOff', Globe, changeCoverage);
  if (chip === 'national' && lacksCountry) {
    const onPress = (): void => router.navigate('/country');
    return explain('uncovered', Flag, { label: t('timeline.empty.chooseCountry'), onPress });
  }
  if (chip === 'national' && scope === 'global')
    return explain('nationalOff', Flag, changeCoverage);

  if (days.connection === 'offline' && days.stories.length === 0)
    return explain('offline', WifiOff);
  if (days.connection === 'retrying') return explain('retrying', Hourglass);
  if (days.connection === 'failed') {
    return explain('failed', CloudOff, { label: t('timeline.empty.tryAgain'), onPress: onRefresh });
  }
  if (days.connection === 'ok' && days.loadedTo) {
    return (
      <Skeleton testID="timeline-loading">
        <SkeletonCard />
        <SkeletonCard />
        <SkeletonCard />
      </Skeleton>
    );
  }
  if (hasMutes) {
    const onPress = (): void => router.navigate('/mutes');
    return explain('muted', EyeOff, { label: t('timeline.empty.reviewMutes'), onPress });
  }
  return explain('quiet', Newspaper, { label: t('timeline.empty.checkAgain'), onPress: onRefresh });
}
