import { StyleSheet, View } from 'react-native';

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';

import { useToday } from '@/hooks/useToday';
import { FONTS, SPACE } from '@/theme';
import { formatDate, formatDayName } from '@/utils/formatTime';

import { Icon } from '../Icon';
import { Text } from '../Text';

import type { ReactNode } from 'react';

export function DayHeading({ day }: { day: string }): ReactNode {
  const today = useToday();
  return (
    <View accessible role="heading" testID="day-heading" style={styles.heading}>
      <Icon as={day === today ? Sun : CalendarDays} tone="action" />
      <Text variant="heading" style={styles.name}>
        {formatDayName(day, today)}
      </Text>
      <Text variant="note" tone="secondary">
        {formatDate(day)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  name: { flexGrow: 1, fontFamily: FONTS.bold },
});
