import { StyleSheet, View } from 'react-native';

import { WORLD } from '@evenbrief/core/contract/protocol';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Globe from 'lucide-react-native/icons/globe';

import { useCoverage } from '@/hooks/timeline/useCoverage';
import { useFreshness } from '@/hooks/timeline/useFreshness';
import { t } from '@/i18n';
import { countryName } from '@/i18n/countries';
import { usePreferences } from '@/stores/preferences';
import { SPACE } from '@/theme';

import { Notice } from '../Notice';
import { PersonalizeBanner } from '../settings/PersonalizeBanner';

import type { ReactNode } from 'react';

function DelayNote(): ReactNode {
  const { updated, isDelayed } = useFreshness();
  if (!isDelayed) return null;
  const message = updated
    ? t('timeline.delayed.since', { time: updated })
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
