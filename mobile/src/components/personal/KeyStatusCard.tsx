import { View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyAdvice } from '@/hooks/useKeyAdvice';
import { t } from '@/i18n';
import { useKeyState, useKeyStatus } from '@/stores/keyState';
import { RADIUS, SPACE, themedStyles } from '@/theme';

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
  blocked: { icon: CircleAlert, tone: 'warning' },
} as const;

/** The state of the saved key, which `ending` names. */
export function KeyStatusCard({ ending }: { ending: string | undefined }): ReactNode {
  const styles = useStyles();
  const status = useKeyStatus();
  const { reason, obstacle } = useKeyState();
  const saved = useKeyAdvice();
  const { title, advice } =
    status === 'checking'
      ? {
          title: t('personal.key.states.checking'),
          advice: t('personal.key.explanations.checking'),
        }
      : saved;
  const isBlocked = !!obstacle && (status === 'valid' || status === 'quota');
  useAnnouncement(title);

  return (
    <Card testID="key-status" style={styles.card}>
      <View style={styles.head}>
        <IconDisc size={40} {...LOOKS[isBlocked ? 'blocked' : status]} />
        <View style={styles.title}>
          {!!ending && status !== 'checking' && (
            <Text variant="meta" tone="secondary">
              {t('personal.key.savedEnding', { ending })}
            </Text>
          )}
          <Text heading variant="heading">
            {title}
          </Text>
        </View>
      </View>
      <Text variant="note" tone="secondary">
        {advice}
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
