import { t } from '@/i18n';
import { closeSettings, useSettingsSheet } from '@/stores/settingsSheet';

import { AlertSettings } from '../alerts/AlertSettings';
import { Sheet } from '../Sheet';
import { AboutAndReset } from './AboutAndReset';
import { CoverageSettings } from './CoverageSettings';
import { FeedSettings } from './FeedSettings';
import { ReadingSettings } from './ReadingSettings';
import { ThemeSettings } from './ThemeSettings';

import type { ReactNode } from 'react';

export function SettingsSheet(): ReactNode {
  if (!useSettingsSheet((sheet) => sheet.isOpen)) return null;
  return (
    <Sheet
      title={t('settings.title')}
      closeLabel={t('settings.close')}
      onClosed={closeSettings}
      testID="settings-sheet"
    >
      <CoverageSettings />
      <FeedSettings />
      <ReadingSettings />
      <AlertSettings />
      <ThemeSettings />
      <AboutAndReset />
    </Sheet>
  );
}
