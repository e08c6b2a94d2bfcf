import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePathname } from 'expo-router';

import { t } from '@/i18n';
import { setMiniPlayerHeight } from '@/stores/dock';
import { usePlayback } from '@/stores/playback';
import { SPACE, TOUCH_TARGET } from '@/theme';

import { BarTitle, CloseButton } from './BarParts';
import { PlayButton } from './PlayButton';
import { PlayerPanel } from './PlayerPanel';
import { PlaybackTrouble } from './ScrubberOrError';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

const READING_SCREENS = /^\/(?:story|thread|feed|search)(?:\/|$)/;

function MiniBar({ brief }: { brief: Brief }): ReactNode {
  useEffect(() => () => setMiniPlayerHeight(0), []);
  return (
    <View role="complementary" aria-label={t('player.title')} style={styles.dock}>
      <PlayerPanel
        testID="mini-player"
        onLayout={({ nativeEvent }) => setMiniPlayerHeight(nativeEvent.layout.height)}
      >
        <View style={styles.row}>
          <BarTitle brief={brief} isRoomy />
          <PlayButton brief={brief} size={TOUCH_TARGET} />
          <CloseButton />
        </View>
        <PlaybackTrouble brief={brief} />
      </PlayerPanel>
    </View>
  );
}

/** Play and pause, over the screens where one reads. The Timeline has a fuller bar of its own. */
export function MiniPlayer(): ReactNode {
  const brief = usePlayback((playback) => playback.brief);
  const isShown = READING_SCREENS.test(usePathname());
  return brief && isShown && <MiniBar brief={brief} />;
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACE.md,
    paddingBottom: SPACE.sm,
  },
});
