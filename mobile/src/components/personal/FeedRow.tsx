import { StyleSheet, View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { whereIs } from '@/services/personal/feeds/feed';
import { unfollow } from '@/services/personal/feeds/ledger';
import { addCity, addTopic } from '@/stores/follows';
import { showToast } from '@/stores/toast';
import { SPACE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

import type { FeedStatus, FeedWithStatus } from '@/hooks/useFeedStatuses';
import type { Feed } from '@/services/personal/feeds/feed';
import type { ReactNode } from 'react';

const LOOKS = {
  updated: { icon: CircleCheck, tone: 'success' },
  quiet: { icon: Newspaper, tone: 'secondary' },
  thin: { icon: Newspaper, tone: 'secondary' },
  updating: { icon: PenLine, tone: 'action' },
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
  const today = useToday();
  const { icon, tone } = LOOKS[status.state];
  return (
    <View testID="feed-row" style={styles.row}>
      <View accessible style={styles.words}>
        <Text variant="label">{feed.city?.name ?? feed.label}</Text>
        {feed.city && (
          <Text variant="meta" tone="secondary">
            {whereIs(feed.city)}
          </Text>
        )}
        <View style={styles.status}>
          <Icon as={icon} size={16} tone={tone} />
          <Text variant="meta" tone={tone} style={styles.statusText}>
            {describe(status, today)}
          </Text>
        </View>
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
  words: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: 2 },
  statusText: { flex: 1 },
});
