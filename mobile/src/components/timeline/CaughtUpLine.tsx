import { View } from 'react-native';

import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { t } from '@/i18n';
import { SPACE, themedStyles } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

import type { Completeness } from '@/hooks/timeline/useTimeline';
import type { ReactNode } from 'react';

const ICONS = {
  complete: CircleCheck,
  checking: CircleEllipsis,
  waiting: CircleArrowUp,
  unsure: ClockAlert,
};

interface CaughtUpLineProps {
  completeness: Completeness;
  /** What the reader has now had. It is said only when the server has borne it out. */
  claim: string;
  testID: string;
}

/** It has one shape in every state, so that an answer from the server moves no row. */
export function CaughtUpLine({ completeness, claim, testID }: CaughtUpLineProps): ReactNode {
  const styles = useStyles();
  const isComplete = completeness === 'complete';
  return (
    <View accessible testID={testID} style={styles.block}>
      <View style={styles.ornament}>
        <View style={styles.rule} />
        <Icon
          as={ICONS[completeness]}
          size={28}
          tone={completeness === 'unsure' ? 'warning' : 'action'}
        />
        <View style={styles.rule} />
      </View>
      <Text variant="heading" centered>
        {t(isComplete ? 'timeline.caughtUp.title' : `timeline.caughtUp.${completeness}.title`)}
      </Text>
      <Text variant="meta" tone="secondary" centered>
        {isComplete ? claim : t(`timeline.caughtUp.${completeness}.message`)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: { gap: SPACE.xs, paddingVertical: SPACE.lg },
  ornament: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
}));
