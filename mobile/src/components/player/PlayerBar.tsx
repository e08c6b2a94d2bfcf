import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { setDockHeight } from '@/stores/dock';
import { usePlayback } from '@/stores/playback';
import { SPACE, TOUCH_TARGET } from '@/theme';

import { BarTitle, CloseButton } from './BarParts';
import { PlayButton } from './PlayButton';
import { PlayerPanel } from './PlayerPanel';
import { ScrubberOrError } from './ScrubberOrError';
import { SkipButton } from './SkipButton';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

function DockedBrief({ brief }: { brief: Brief }): ReactNode {
  useEffect(() => () => setDockHeight(0), []);

  return (
    <PlayerPanel
      testID="player-bar"
      onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}
      style={styles.dock}
    >
      <View style={styles.top}>
        <BarTitle brief={brief} />
        <View style={styles.controls}>
          <SkipButton direction="back" />
          <PlayButton brief={brief} size={TOUCH_TARGET} />
          <SkipButton direction="forward" />
          <CloseButton />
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
  controls: { flexDirection: 'row' },
});
