import { useState } from 'react';
import { View } from 'react-native';

import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { t } from '@/i18n';
import { resetEverything } from '@/services/reset';
import { usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

import { Dialog } from '../Dialog';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

import type { ReactNode } from 'react';

/** Enough of the identifier to see that it changed, and too little to give it away in a picture. */
const SHOWN_CHARACTERS = 6;

async function reset(): Promise<void> {
  try {
    await resetEverything();
    showToast({ message: t('settings.reset.done') });
  } catch {
    showToast({
      message: t('settings.reset.failed'),
      tone: 'danger',
      action: { label: t('common.retry'), onPress: reset },
    });
  }
}

export function AboutAndReset(): ReactNode {
  const ending = usePreferences(({ deviceId }) => deviceId.slice(-SHOWN_CHARACTERS));
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    void reset();
  }

  return (
    <View>
      <RowGroup footer={t('settings.reset.footer', { ending })}>
        <Row icon={Info} label={t('about.entry')} onPress={() => router.navigate('/about')} />
        <Row
          icon={RotateCcw}
          tone="danger"
          label={t('settings.reset.label')}
          onPress={() => setAsking(true)}
          trailing={false}
        />
      </RowGroup>
      <Dialog
        visible={asking}
        icon={RotateCcw}
        tone="danger"
        title={t('settings.reset.title')}
        message={t('settings.reset.message')}
        confirm={{ label: t('settings.reset.confirm'), onPress: confirm }}
        onDismiss={() => setAsking(false)}
      />
    </View>
  );
}
