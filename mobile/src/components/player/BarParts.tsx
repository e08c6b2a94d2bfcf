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

interface BarTitleProps {
  brief: Brief;
  /** Whether the bar has room to say "Daily brief", and which morning's. */
  isRoomy?: boolean;
}

/** Names the brief that is in a bar, and opens the full player. */
export function BarTitle({ brief, isRoomy }: BarTitleProps): ReactNode {
  const [date, edition] = [formatDate(brief.date), editionName(brief)];
  return (
    <Touchable
      testID="open-player"
      label={t('player.controls.open', { date, edition })}
      onPress={() => router.navigate('/player')}
      style={styles.title}
    >
      <SoundBars />
      <View style={styles.words}>
        <Text variant="label">{isRoomy ? t('player.nowPlayingTitle', { date }) : date}</Text>
        <Text variant="meta" tone="secondary">
          {isRoomy ? edition : editionName({ country: brief.country })}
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
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  words: { flexShrink: 1 },
});
