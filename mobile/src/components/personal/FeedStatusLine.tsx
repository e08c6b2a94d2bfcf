import { StyleSheet, View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { SPACE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';

import { Icon } from '../Icon';
import { Text } from '../Text';

import type { FeedStatus } from '@/hooks/useFeedStatuses';
import type { ReactNode } from 'react';

const LOOKS = {
  updated: { icon: CircleCheck, tone: 'success' },
  quiet: { icon: Newspaper, tone: 'secondary' },
  thin: { icon: Newspaper, tone: 'secondary' },
  muted: { icon: EyeOff, tone: 'secondary' },
  updating: { icon: PenLine, tone: 'action' },
  queued: { icon: Clock, tone: 'action' },
  offline: { icon: WifiOff, tone: 'secondary' },
  needsKey: { icon: KeyRound, tone: 'secondary' },
  blocked: { icon: KeyRound, tone: 'warning' },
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

export function FeedStatusLine({ status }: { status: FeedStatus }): ReactNode {
  const today = useToday();
  const { icon, tone } = LOOKS[status.state];
  return (
    <View style={styles.line}>
      <Icon as={icon} size={16} tone={tone} />
      <Text variant="meta" tone={tone} style={styles.text}>
        {describe(status, today)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: 2 },
  text: { flex: 1 },
});
