import { View } from 'react-native';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { useKeyState, useKeyStatus } from '@/stores/keyState';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { formatMoment } from '@/utils/formatTime';

import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

import type { ReactNode } from 'react';

const LOOKS = {
  none: { icon: KeyRound, tone: 'action' },
  checking: { icon: Ellipsis, tone: 'action' },
  valid: { icon: CircleCheck, tone: 'success' },
  invalid: { icon: CircleX, tone: 'danger' },
  quota: { icon: Hourglass, tone: 'warning' },
} as const;

export function KeyStatusCard(): ReactNode {
  const styles = useStyles();
  const status = useKeyStatus();
  const { reason, waitUntil } = useKeyState();
  const today = useToday();
  const title = t(`personal.key.states.${status}`);
  useAnnouncement(title);

  return (
    <Card testID="key-status" style={styles.card}>
      <View style={styles.head}>
        <IconDisc size={40} {...LOOKS[status]} />
        <Text heading variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="note" tone="secondary">
        {status === 'quota'
          ? t('personal.key.explanations.quota', { time: formatMoment(waitUntil, today) })
          : t(`personal.key.explanations.${status}`)}
      </Text>
      {!!reason && status !== 'checking' && (
        <View style={styles.reason}>
          <Text selectable variant="meta">
            {t('personal.key.reason', { reason })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: SPACE.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
  reason: { padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: colors.field },
}));
