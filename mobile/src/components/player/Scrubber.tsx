import { useRef, useState } from 'react';
import { View } from 'react-native';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { seekToHeard, skipBack, skipForward } from '@/services/player';
import { audibleParts } from '@/services/player/audibleParts';
import { usePlayback, usePosition } from '@/stores/playback';
import { RADIUS, SPACE, themedStyles, TOUCH_TARGET } from '@/theme';
import { formatPosition, heardTime, speakLength } from '@/utils/briefTime';

import { Text } from '../Text';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** By a screen reader's action or a keyboard's key. */
const STEPS: Partial<Record<string, () => void>> = {
  increment: skipForward,
  decrement: skipBack,
  ArrowRight: skipForward,
  ArrowUp: skipForward,
  ArrowLeft: skipBack,
  ArrowDown: skipBack,
};

/** Its times count only what the reader will hear. */
export function Scrubber({ brief }: { brief: Brief }): ReactNode {
  const styles = useStyles();
  const { skipped, lengthSec } = audibleParts(brief, useMuteFilter());
  const hasEnded = usePlayback((playback) => playback.status === 'ended');
  const playedSec = usePosition((positionSec) =>
    hasEnded ? lengthSec : Math.floor(heardTime(skipped, positionSec))
  );
  const [draggedSec, setDraggedSec] = useState<number>();
  const track = useRef({ left: 0, width: 1 });

  const shownSec = Math.min(draggedSec ?? playedSec, lengthSec);
  const isDragged = draggedSec !== undefined;
  const share = (seconds: number): `${number}%` => `${(100 * seconds) / lengthSec}%`;

  function secondsAt({ nativeEvent }: GestureResponderEvent): number {
    const along = (nativeEvent.pageX - track.current.left) / track.current.width;
    return Math.round(Math.min(Math.max(along, 0), 1) * lengthSec);
  }

  return (
    <View style={styles.row}>
      <Text aria-hidden testID="player-elapsed" variant="meta" tone="secondary" style={styles.time}>
        {formatPosition(shownSec)}
      </Text>
      <View
        accessible
        focusable
        // iOS makes a view adjustable only under this name, not with role="slider".
        accessibilityRole="adjustable"
        aria-label={t('player.controls.position')}
        aria-valuemin={0}
        aria-valuemax={lengthSec}
        aria-valuenow={shownSec}
        aria-valuetext={t('player.controls.positionValue', {
          position: speakLength(shownSec),
          length: speakLength(lengthSec),
        })}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) => STEPS[nativeEvent.actionName]?.()}
        onKeyDown={({ nativeEvent }) => STEPS[nativeEvent.key]?.()}
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          // Only at the first touch is `locationX` sure to be measured from this view.
          track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDraggedSec(secondsAt(event));
        }}
        onResponderMove={(event) => setDraggedSec(secondsAt(event))}
        onResponderRelease={(event) => {
          seekToHeard(secondsAt(event));
          setDraggedSec(undefined);
        }}
        onResponderTerminate={() => setDraggedSec(undefined)}
        style={styles.target}
      >
        <View style={[styles.track, isDragged && styles.draggedTrack]}>
          <View style={[styles.played, { width: share(shownSec) }]} />
        </View>
        <View style={[styles.thumb, isDragged && styles.draggedThumb, { left: share(shownSec) }]} />
      </View>
      <Text aria-hidden variant="meta" tone="secondary" style={styles.time}>
        −{formatPosition(lengthSec - shownSec)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, userSelect: 'none' },
  time: { fontVariant: ['tabular-nums'] },
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', pointerEvents: 'box-only' },
  track: { height: 4, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.line },
  draggedTrack: { height: 6 },
  played: { height: '100%', backgroundColor: colors.action },
  thumb: {
    position: 'absolute',
    width: 12,
    height: 12,
    marginLeft: -6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
  draggedThumb: { width: 16, height: 16, marginLeft: -8 },
}));
