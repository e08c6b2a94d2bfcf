import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { whereIs } from '@/services/personal/feeds/feed';
import { unfollow } from '@/services/personal/feeds/ledger';
import { addCity, addTopic } from '@/stores/follows';
import { showToast } from '@/stores/toast';
import { SPACE, useTheme } from '@/theme';
import { formatMoment } from '@/utils/formatTime';

import { IconButton } from '../IconButton';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

import type { FeedStatus, FeedWithStatus } from '@/hooks/useFeedStatuses';
import type { Feed } from '@/services/personal/feeds/feed';
import type { ReactNode } from 'react';

const DISC_SIZE = 40;
const LOOKS = {
  updated: { icon: Check, tone: 'success' },
  quiet: { icon: Newspaper, tone: 'secondary' },
  thin: { icon: Newspaper, tone: 'secondary' },
  queued: { icon: Clock, tone: 'action' },
  offline: { icon: WifiOff, tone: 'secondary' },
  needsKey: { icon: KeyRound, tone: 'secondary' },
  quota: { icon: Hourglass, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

function describe(status: FeedStatus, today: string): string {
  if (!('at' in status)) return t(`personal.feed.${status.state}`);
  const time = formatMoment(status.at, today);
  return status.state === 'updated'
    ? t('personal.feed.updated', { time, count: status.count })
    : t(`personal.feed.${status.state}`, { time });
}

function remove({ id, label, city }: Feed): void {
  unfollow(id);
  showToast({
    message: t('personal.feed.removed', { name: label }),
    action: { label: t('common.undo'), onPress: () => (city ? addCity(city) : addTopic(label)) },
  });
}

export function FeedRow({ feed, status }: FeedWithStatus): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View testID="feed-row" style={styles.row}>
      {status.state === 'updating' ? (
        <ActivityIndicator aria-hidden color={colors.action} style={styles.spinner} />
      ) : (
        <IconDisc size={DISC_SIZE} {...LOOKS[status.state]} />
      )}
      <View accessible style={styles.words}>
        <Text variant="label">{feed.city?.name ?? feed.label}</Text>
        {feed.city && <Text variant="meta">{whereIs(feed.city)}</Text>}
        <Text variant="meta" tone={status.state === 'failed' ? 'danger' : 'secondary'}>
          {describe(status, today)}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        variant="plain"
        tone="secondary"
        label={t('personal.feed.remove', { name: feed.label })}
        onPress={() => remove(feed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  spinner: { width: DISC_SIZE, height: DISC_SIZE },
  words: { flex: 1, gap: 2, marginLeft: SPACE.md },
});
