import { StyleSheet, View } from 'react-native';

import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';

import { t } from '@/i18n';
import { openSettings } from '@/stores/settingsSheet';
import { COLUMN, SPACE } from '@/theme';
import { CHIPS } from '@/utils/timeline/chips';

import { Chip, ChipRow } from '../Chip';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { UpdateStatus } from './UpdateStatus';

import type { UpdateStatusProps } from './UpdateStatus';
import type { TimelineChip } from '@/utils/timeline/chips';
import type { ReactNode } from 'react';

interface TimelineHeaderProps extends UpdateStatusProps {
  chip: TimelineChip;
  onChipPress: (chip: TimelineChip) => void;
}

export function TimelineHeader({ chip, onChipPress, ...status }: TimelineHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.masthead}>
          <View style={styles.wordmark}>
            <Logo size={26} />
            <Text
              heading
              variant="largeTitle"
              maxFontSizeMultiplier={1}
              style={styles.name}
              testID="wordmark"
            >
              {t('common.appName')}
            </Text>
          </View>
          <UpdateStatus {...status} />
        </View>
        <IconButton
          icon={Search}
          label={t('timeline.openSearch')}
          onPress={() => router.navigate('/search')}
          testID="open-search"
        />
        <IconButton
          icon={Settings}
          label={t('timeline.openSettings')}
          onPress={openSettings}
          testID="open-settings"
        />
      </View>
      <ChipRow label={t('timeline.chips.label')}>
        {CHIPS.map((each) => (
          <Chip
            key={each}
            label={t(`timeline.chips.${each}`)}
            selected={each === chip}
            onPress={() => onChipPress(each)}
            testID={`chip-${each}`}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...COLUMN, paddingTop: SPACE.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  masthead: { flex: 1 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  // Part of the logo, so it keeps its size, which fits beside the buttons on the narrowest phone.
  name: { fontSize: 27, lineHeight: 34 },
});
