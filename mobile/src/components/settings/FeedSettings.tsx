import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';

import { t } from '@/i18n';
import { useFollows } from '@/stores/follows';
import { useKeyStatus } from '@/stores/keyState';
import { usePreferences } from '@/stores/preferences';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

import type { ReactNode } from 'react';

function howMany(entries: unknown[]): string {
  return entries.length === 0 ? t('settings.none') : String(entries.length);
}

export function FeedSettings(): ReactNode {
  const { cities, topics } = useFollows();
  const mutes = usePreferences((preferences) => preferences.mutes);
  const keyStatus = useKeyStatus();
  return (
    <RowGroup title={t('settings.feed.title')} footer={t('settings.feed.footer')}>
      <Row
        icon={MapPin}
        label={t('settings.feed.cities')}
        value={howMany(cities)}
        onPress={() => router.navigate('/cities')}
      />
      <Row
        icon={Hash}
        label={t('settings.feed.topics')}
        value={howMany(topics)}
        onPress={() => router.navigate('/topics')}
      />
      <Row
        icon={EyeOff}
        label={t('mutes.title')}
        value={howMany(mutes)}
        onPress={() => router.navigate('/mutes')}
      />
      <Row
        icon={KeyRound}
        label={t('settings.feed.key')}
        value={t(`personal.keyStatus.${keyStatus}`)}
        onPress={() => router.navigate('/key-setup')}
      />
    </RowGroup>
  );
}
