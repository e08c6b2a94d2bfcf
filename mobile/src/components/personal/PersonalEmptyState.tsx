import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useFeedStatuses } from '@/hooks/useFeedStatuses';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { Section } from '../Section';
import { Skeleton, SkeletonCard } from '../Skeleton';
import { failureAmong } from './FeedList';
import { useKeyPrompt } from './KeyPrompt';

import type { FeedKind } from '@evenbrief/core/following/types';
import type { ReactNode } from 'react';

const KINDS = {
  local: { icon: MapPin, screen: 'cities' },
  topic: { icon: Hash, screen: 'topics' },
} as const;

/** Says why the Local or Topics chip has no stories, and what would bring some. */
export function PersonalEmptyState({ kind }: { kind: FeedKind }): ReactNode {
  const feeds = useFeedStatuses(kind);
  const prompt = useKeyPrompt(kind);
  const states = feeds.map(({ status }) => status.state);
  const failure = failureAmong(feeds);
  const { icon, screen } = KINDS[kind];
  const open = (): void => router.navigate(`/${screen}`);

  if (prompt && (prompt.action || states.includes('quota'))) return <EmptyState {...prompt} />;
  if (feeds.length === 0) {
    return (
      <EmptyState
        icon={icon}
        title={t(`personal.${screen}.emptyTitle`)}
        message={t(`personal.${screen}.empty`)}
        action={{ label: t(`personal.${screen}.emptyAction`), onPress: open }}
      />
    );
  }
  if (states.includes('updating') || states.includes('queued')) {
    return (
      <Section title={t('personal.feed.writing')}>
        <Skeleton>
          <SkeletonCard />
          <SkeletonCard />
        </Skeleton>
      </Section>
    );
  }
  if (failure) return <EmptyState icon={CircleAlert} {...failure} />;
  if (states.includes('muted')) {
    return (
      <EmptyState
        icon={icon}
        title={t(`personal.${screen}.quietTitle`)}
        message={t('personal.page.allMuted')}
        action={{ label: t('personal.page.seeMutes'), onPress: () => router.navigate('/mutes') }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={t(`personal.${screen}.quietTitle`)}
      message={t(
        states.includes('offline') ? 'personal.feed.whenOnline' : 'personal.feed.nothingYet'
      )}
      action={{ label: t(`personal.${screen}.manage`), onPress: open }}
    />
  );
}
