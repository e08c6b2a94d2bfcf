import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { t } from '@/i18n';
import { updatePreferences, usePreferences } from '@/stores/preferences';

import { RowGroup, RowInset } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';

import type { ReactNode } from 'react';

export function ThemeSettings(): ReactNode {
  const theme = usePreferences((preferences) => preferences.theme);
  return (
    <RowGroup title={t('settings.theme.title')}>
      <RowInset>
        <SegmentedControl
          label={t('settings.theme.title')}
          options={[
            { value: 'system', label: t('settings.theme.system'), icon: Smartphone },
            { value: 'light', label: t('settings.theme.light'), icon: Sun },
            { value: 'dark', label: t('settings.theme.dark'), icon: Moon },
          ]}
          value={theme}
          onChange={(chosen) => updatePreferences({ theme: chosen })}
        />
      </RowInset>
    </RowGroup>
  );
}
