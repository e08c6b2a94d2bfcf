import { StyleSheet, View } from 'react-native';

import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { t } from '@/i18n';
import { closePlayer } from '@/services/player';
import { RADIUS, SPACE } from '@/theme';
import { editionName } from '@/utils/editionName';
import { formatDate } from '@/utils/formatTime';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SoundBars } from './SoundBars';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface BarTitleProps {
  brief: Brief;
  style?: StyleProp<ViewStyle>;
}

/** Names the brief that is in a bar, and opens the full player. */
export function BarTitle({ brief, style }: BarTitleProps): ReactNode {
  const [date, edition] = [formatDate(brief.date), editionName(brief)];
  return (
    <Touchable
      testID="open-player"
      label={t('player.controls.open', { date, edition })}
      onPress={() => router.navigate('/player')}
      style={[styles.title, style]}
    >
      <SoundBars />
      <View style={styles.words}>
        <Text variant="label">{date}</Text>
        <Text variant="meta" tone="secondary" numberOfLines={1}>
          {edition}
        </Text>
      </View>
    </Touchable>
  );
}

export function CloseButton(): ReactNode {
  return (
    <IconButton
      icon={X}
      variant="plain"
      tone="secondary"
      label={t('player.controls.close')}
      onPress={closePlayer}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    flexGrow: 1,
    flexBasis: 110,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  words: { flex: 1 },
});
