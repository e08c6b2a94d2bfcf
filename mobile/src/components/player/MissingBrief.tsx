import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import { useBriefOn } from '@/hooks/useBriefs';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';
import { briefDays } from '@/services/briefs';
import { useBriefList, useBriefListCheck } from '@/stores/briefs';
import { isRunning, usePlayback } from '@/stores/playback';
import { SPACE } from '@/theme';
import { formatDate, formatMoment } from '@/utils/formatTime';

import { Button } from '../Button';
import { IconDisc } from '../IconDisc';
import { SkeletonBar } from '../Skeleton';
import { Text } from '../Text';
import { togglePlayback } from './PlayButton';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { ReactNode } from 'react';

function ExpectedTime({ day }: { day: string }): ReactNode {
  const readyBy = useBriefList(({ edition }) => (edition?.date === day ? edition.readyBy : null));
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!readyBy) return;
    const timer = setTimeout(() => setNow(Date.now()), Date.parse(readyBy) - Date.now());
    return () => clearTimeout(timer);
  }, [readyBy]);

  return (
    <Text variant="meta" tone="secondary">
      {readyBy && Date.parse(readyBy) > now
        ? t('player.missing.expected', { time: formatMoment(readyBy, day) })
        : t('player.missing.whenReady')}
    </Text>
  );
}

function LatestBrief({ brief }: { brief: Brief }): ReactNode {
  const status = usePlayback((now) => (now.brief?.id === brief.id ? now.status : 'idle'));
  const action = isRunning(status) ? 'pauseLatest' : 'playLatest';
  return (
    <Button
      compact
      testID="brief-latest"
      variant="plain"
      icon={isRunning(status) ? Pause : Play}
      label={t(`player.missing.${action}`, { date: formatDate(brief.date) })}
      onPress={() => togglePlayback(brief, status)}
      style={styles.latest}
    />
  );
}

/** Says why today has no brief yet, and offers the latest. The list is asked for again by itself. */
export function MissingBrief({ day }: { day: string }): ReactNode {
  const check = useBriefListCheck((state) => (state === 'notFound' ? 'answered' : state));
  const reason = useIsOnline() ? check : 'offline';
  const latest = useBriefOn(...briefDays(day));
  return (
    <>
      <IconDisc icon={Headphones} size={40} />
      {reason === 'pending' ? (
        <View style={[styles.words, styles.skeleton]}>
          <SkeletonBar width="35%" />
          <SkeletonBar width="70%" />
        </View>
      ) : (
        <View style={styles.words}>
          <Text variant="label">{t(`player.missing.${reason}`)}</Text>
          {reason === 'answered' && <ExpectedTime day={day} />}
          {latest && <LatestBrief brief={latest} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  skeleton: { gap: SPACE.sm },
  latest: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -SPACE.md },
});
