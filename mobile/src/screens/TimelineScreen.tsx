import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlayerBar } from '@/components/player/PlayerBar';
import { SettingsSheet } from '@/components/settings/SettingsSheet';
import { ArrivalsButton } from '@/components/timeline/ArrivalsButton';
import { OfflineStrip } from '@/components/timeline/OfflineStrip';
import { TimelineEmptyState } from '@/components/timeline/TimelineEmptyState';
import { TimelineEnd } from '@/components/timeline/TimelineEnd';
import { TimelineHeader } from '@/components/timeline/TimelineHeader';
import { TimelineList } from '@/components/timeline/TimelineList';
import { useDays } from '@/hooks/timeline/useDays';
import { useRefreshing } from '@/hooks/timeline/useRefreshing';
import { useTimeline } from '@/hooks/timeline/useTimeline';
import { usePreferences } from '@/stores/preferences';
import { useSettingsSheet } from '@/stores/settingsSheet';
import { themedStyles } from '@/theme';

import type { TimelineChip } from '@/utils/timeline/chips';
import type { TimelineRow } from '@/utils/timeline/rows';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode } from 'react';

const NEAR_TOP = 8;

function Timeline(): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const isAtTop = (): boolean => (list.current?.getAbsoluteLastScrollOffset() ?? 0) < NEAR_TOP;
  const [{ chip, openings }, setView] = useState({ chip: 'all' as TimelineChip, openings: 0 });

  const days = useDays();
  const { rows, isEmpty, arrivals, ...timeline } = useTimeline(days, chip);
  const { awaited, refresh } = useRefreshing(days, arrivals, isAtTop);

  /** A new list starts at the top, whereas the old one would hold on to the row in view. */
  function openFromTop(chosen: TimelineChip): void {
    arrivals.release();
    setView({ chip: chosen, openings: openings + 1 });
  }

  // An empty week may have older stories behind it, and gives the reader nothing to scroll.
  useEffect(() => {
    if (timeline.wantsOlderDays) days.loadOlder();
  });

  return (
    <>
      <TimelineHeader
        chip={chip}
        onChipPress={openFromTop}
        connection={days.connection}
        isRefreshing={awaited !== undefined || (!days.answeredAt && days.connection === 'ok')}
        onRefresh={refresh}
      />
      <View style={styles.page} onTouchStart={arrivals.hold} onPointerDown={arrivals.hold}>
        <TimelineList
          key={openings}
          ref={list}
          rows={rows}
          completeness={timeline.completeness}
          isPulled={awaited === 'pull'}
          onPull={() => refresh('pull')}
          onEndReached={isEmpty ? undefined : days.loadOlder}
          footer={
            isEmpty ? (
              <TimelineEmptyState
                chip={chip}
                days={days}
                hasHiddenStories={timeline.hasAnyStories}
                onRefresh={refresh}
              />
            ) : (
              <TimelineEnd days={days} onRefresh={refresh} />
            )
          }
        />
        {arrivals.added + arrivals.updated > 0 && (
          <ArrivalsButton arrivals={arrivals} onPress={() => openFromTop(chip)} />
        )}
      </View>
      {days.connection === 'offline' && <OfflineStrip />}
    </>
  );
}

export function TimelineScreen(): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isCovered = useSettingsSheet((sheet) => sheet.isOpen);
  const deviceId = usePreferences((preferences) => preferences.deviceId);

  return (
    <View testID="timeline-screen" style={styles.page}>
      <View
        role="main"
        aria-hidden={isCovered}
        style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {/* A reset starts the screen afresh too. */}
        <Timeline key={deviceId} />
        <PlayerBar />
      </View>
      <SettingsSheet />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
