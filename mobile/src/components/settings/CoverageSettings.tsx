import { readerScopeSchema } from '@evenbrief/core/contract/profile';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';

import { usePublishers } from '@/hooks/usePublishers';
import { t } from '@/i18n';
import { countryName } from '@/i18n/countries';
import { updatePreferences, usePreferences } from '@/stores/preferences';

import { Row } from '../Row';
import { RowGroup, RowInset } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';

import type { ReactNode } from 'react';

function coverageNote(country: string, covered: string[] | undefined): string {
  if (country === WORLD) return t('settings.coverage.noCountry');
  const note = !covered || covered.includes(country) ? 'brief' : 'uncovered';
  return t(`settings.coverage.${note}`, { country: countryName(country) });
}

export function CoverageSettings(): ReactNode {
  const { scope, country } = usePreferences();
  const covered = usePublishers().data?.countries;
  return (
    <RowGroup
      title={t('settings.coverage.title')}
      footer={scope === 'global' ? undefined : coverageNote(country, covered)}
    >
      <RowInset>
        <SegmentedControl
          label={t('settings.coverage.title')}
          options={readerScopeSchema.options.map((value) => ({
            value,
            label: t(`settings.coverage.${value}`),
          }))}
          value={scope}
          onChange={(chosen) => updatePreferences({ scope: chosen })}
        />
      </RowInset>
      <Row
        icon={Flag}
        label={t('settings.country.title')}
        value={country === WORLD ? t('settings.country.notChosen') : countryName(country)}
        onPress={() => router.navigate('/country')}
      />
    </RowGroup>
  );
}
