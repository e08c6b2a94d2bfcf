import { View } from 'react-native';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { t } from '@/i18n';
import { SPACE, themedStyles } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

import type { ReactNode } from 'react';

interface CaughtUpLineProps {
  storiesToday: number | null;
  /** False during an outage, which must not look like a quiet day. */
  isCurrent: boolean;
}

function explain({ storiesToday, isCurrent }: CaughtUpLineProps): string {
  if (!isCurrent) return t('timeline.caughtUp.unsure');
  if (storiesToday === null) return t('timeline.caughtUp.lastVisit');
  if (storiesToday === 0) return t('timeline.caughtUp.nothingToday');
  return t('timeline.caughtUp.today', { count: storiesToday });
}

export function CaughtUpLine(props: CaughtUpLineProps): ReactNode {
  const styles = useStyles();
  const { isCurrent } = props;
  return (
    <View accessible testID="caught-up" style={styles.block}>
      <View style={styles.ornament}>
        <View style={styles.rule} />
        <Icon
          as={isCurrent ? CircleCheck : ClockAlert}
          size={28}
          tone={isCurrent ? 'action' : 'warning'}
        />
        <View style={styles.rule} />
      </View>
      <Text variant="heading" centered>
        {t(isCurrent ? 'timeline.caughtUp.title' : 'timeline.caughtUp.unsureTitle')}
      </Text>
      <Text variant="meta" tone="secondary" centered>
        {explain(props)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: { gap: SPACE.xs, paddingVertical: SPACE.lg },
  ornament: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
}));
