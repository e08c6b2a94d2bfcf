import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/useToday';
import { MAX_TITLE_SCALE, SPACE } from '@/theme';
import { formatDate, formatDayName } from '@/utils/formatTime';

import { Icon } from '../Icon';
import { Text } from '../Text';

import type { IconShape } from '../Icon';
import type { ReactNode } from 'react';

interface PageHeadingProps {
  title: string;
  detail?: string;
  testID?: string;
}

/** Opens a day's front page, or the catch-up above them. */
export function PageHeading({ title, detail, testID }: PageHeadingProps): ReactNode {
  return (
    <View accessible role="heading" testID={testID} style={styles.page}>
      <Text variant="title" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={styles.fitted}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="note" tone="secondary" style={styles.fitted}>
          {detail}
        </Text>
      )}
    </View>
  );
}

export function DayHeading({ day }: { day: string }): ReactNode {
  const title = formatDayName(day, useToday());
  return <PageHeading title={title} detail={formatDate(day)} testID="day-heading" />;
}

export function SectionHeading({ icon, title }: { icon: IconShape; title: string }): ReactNode {
  return (
    <View style={styles.section}>
      <Icon as={icon} size={18} tone="action" />
      <Text heading aria-level={2} variant="cardTitle" style={styles.words}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  fitted: { maxWidth: '100%' },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: 2,
    paddingHorizontal: SPACE.xs,
  },
  words: { flex: 1 },
});
