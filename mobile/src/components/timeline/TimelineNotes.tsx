import { StyleSheet, View } from 'react-native';

import { WORLD } from '@evenbrief/core/contract/protocol';
import { useQuery } from '@tanstack/react-query';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Globe from 'lucide-react-native/icons/globe';

import { useCoverage } from '@/hooks/timeline/useCoverage';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { countryName } from '@/i18n/countries';
import { healthQuery } from '@/services/serverStatus';
import { usePreferences } from '@/stores/preferences';
import { SPACE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';

import { Notice } from '../Notice';
import { PersonalizeBanner } from '../settings/PersonalizeBanner';

import type { ReactNode } from 'react';

function DelayNote(): ReactNode {
  const health = useQuery(healthQuery).data;
  const today = useToday();
  if (health?.status !== 'delayed') return null;
  const message = health.lastIngestAt
    ? t('timeline.delayed.since', { time: formatMoment(health.lastIngestAt, today) })
    : t('timeline.delayed.fromStart');
  return <Notice icon={ClockAlert} tone="warning" message={message} testID="delay-note" />;
}

function CoverageNote(): ReactNode {
  const country = usePreferences((preferences) => preferences.country);
  if (!useCoverage().lacksCountry) return null;
  const message =
    country === WORLD
      ? t('timeline.uncovered.noCountry')
      : t('timeline.uncovered.country', { country: countryName(country) });
  return <Notice icon={Globe} message={message} testID="coverage-note" />;
}

/** What stands above the first day. */
export function TimelineNotes(): ReactNode {
  return (
    <View style={styles.notes}>
      <DelayNote />
      <PersonalizeBanner />
      <CoverageNote />
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: SPACE.md, paddingTop: SPACE.xs } });
