import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';

import { t } from '@/i18n';
import { closePlayer } from '@/services/player';
import { setDockHeight } from '@/stores/dock';
import { usePlayback } from '@/stores/playback';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme';
import { formatDate } from '@/utils/formatTime';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PlayButton } from './PlayButton';
import { PlayerPanel } from './PlayerPanel';
import { ScrubberOrError } from './ScrubberOrError';
import { SkipButton } from './SkipButton';
import { SoundBars } from './SoundBars';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

function DockedBrief({ brief }: { brief: Brief }): ReactNode {
  const date = formatDate(brief.date);
  useEffect(() => () => setDockHeight(0), []);

  return (
    <PlayerPanel
      testID="player-bar"
      onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}
      style={styles.dock}
    >
      <View style={styles.top}>
        <Touchable
          testID="open-player"
          label={t('player.controls.open', { date })}
          onPress={() => router.navigate('/player')}
          style={styles.title}
        >
          <SoundBars />
          <View>
            <Text variant="label">{t('player.title')}</Text>
            <Text variant="meta" tone="secondary">
              {date}
            </Text>
          </View>
        </Touchable>
        <View style={styles.controls}>
          <SkipButton direction="back" />
          <PlayButton brief={brief} size={TOUCH_TARGET} />
          <SkipButton direction="forward" />
          <IconButton
            icon={X}
            variant="plain"
            tone="secondary"
            label={t('player.controls.close')}
            onPress={closePlayer}
          />
        </View>
      </View>
      <ScrubberOrError brief={brief} />
    </PlayerPanel>
  );
}

export function PlayerBar(): ReactNode {
  const brief = usePlayback((playback) => playback.brief);
  return brief && <DockedBrief brief={brief} />;
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', bottom: 0 },
  // With large text, the controls drop to a row of their own.
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -SPACE.md,
  },
  title: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  controls: { flexDirection: 'row' },
});
