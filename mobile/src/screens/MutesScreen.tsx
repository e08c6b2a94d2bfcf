import { LIMITS } from '@evenbrief/core/contract/limits';
import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Shapes from 'lucide-react-native/icons/shapes';

import { KeywordForm } from '@/components/mutes/KeywordForm';
import { MuteRow } from '@/components/mutes/MuteRow';
import { Row } from '@/components/Row';
import { RowGroup, RowInset } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { usePreferences } from '@/stores/preferences';

import type { MuteRule } from '@evenbrief/core/contract/profile';
import type { ReactNode } from 'react';

export function MutesScreen(): ReactNode {
  const mutes = usePreferences((preferences) => preferences.mutes);
  const newestFirst = (kind: MuteRule['kind']): ReactNode[] =>
    mutes
      .filter((mute) => mute.kind === kind)
      .reverse()
      .map((mute) => <MuteRow key={mute.id} rule={mute} muted />);

  return (
    <Screen title={t('mutes.title')} testID="mutes-screen">
      <Text tone="secondary">{t('mutes.intro')}</Text>
      <RowGroup>
        <RowInset>
          <KeywordForm />
        </RowInset>
        {newestFirst('keyword')}
      </RowGroup>
      <RowGroup title={t('mutes.categories.title')}>
        <Row
          icon={Shapes}
          label={t('mutes.categories.choose')}
          onPress={() => router.navigate('/categories')}
        />
        {newestFirst('category')}
      </RowGroup>
      <RowGroup title={t('mutes.publishers.title')} footer={t('mutes.publishers.hint')}>
        <Row
          icon={Newspaper}
          label={t('mutes.publishers.choose')}
          onPress={() => router.navigate('/publishers')}
        />
        {newestFirst('publisher')}
      </RowGroup>
      <Text variant="tag" tone="secondary" centered>
        {t('mutes.used', { count: mutes.length, limit: LIMITS.mutes })}
      </Text>
    </Screen>
  );
}
