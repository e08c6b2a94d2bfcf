import { StyleSheet, View } from 'react-native';

import SkipForward from 'lucide-react-native/icons/skip-forward';

import { t } from '@/i18n';
import { cycleSpeed, seekTo } from '@/services/player';
import { useListening, usePlayback, usePosition } from '@/stores/playback';
import { RADIUS, SPACE } from '@/theme';
import { entryOf } from '@/utils/briefTime';
import { tapFeedback } from '@/utils/haptics';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PlayButton } from './PlayButton';
import { PlayerPanel } from './PlayerPanel';
import { ScrubberOrError } from './ScrubberOrError';
import { SkipButton } from './SkipButton';

import type { Brief, Chapter } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

interface PlayerControlsProps {
  brief: Brief;
  /** Those that are not muted. */
  chapters: Chapter[];
}

export function PlayerControls({ brief, chapters }: PlayerControlsProps): ReactNode {
  const hasEnded = usePlayback((playback) => playback.status === 'ended');
  const speed = useListening((listening) => listening.speed);
  const next = usePosition((positionSec) =>
    chapters.find(({ startSec }) => startSec > positionSec)
  );

  return (
    <PlayerPanel>
      <ScrubberOrError brief={brief} />
      <View style={styles.buttons}>
        <View style={styles.side}>
          <Touchable
            label={t('player.controls.speed', { speed })}
            onPress={cycleSpeed}
            style={styles.speed}
          >
            <Text variant="label" tone="action">
              {speed}×
            </Text>
          </Touchable>
        </View>
        <SkipButton direction="back" />
        <PlayButton brief={brief} size={56} />
        <SkipButton direction="forward" />
        <View style={styles.side}>
          <IconButton
            icon={SkipForward}
            variant="plain"
            label={t('player.controls.next')}
            disabled={!next || hasEnded}
            onPress={() => {
              tapFeedback();
              if (next) seekTo(entryOf(next));
            }}
          />
        </View>
      </View>
    </PlayerPanel>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACE.md,
  },
  // Equal sides keep the play button in the middle, whatever the speed reads.
  side: { minWidth: 56, alignItems: 'center' },
  speed: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
