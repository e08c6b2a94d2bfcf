import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Route from 'lucide-react-native/icons/route';

import { t } from '@/i18n';
import { useFollowedThreads } from '@/stores/followedThreads';
import { useLayout } from '@/stores/layout';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SwitchRow } from '../SwitchRow';

import type { ReactNode } from 'react';

export function ReadingSettings(): ReactNode {
  const { isHeadlinesOnly } = useLayout();
  const followed = useFollowedThreads(({ threads }) => threads.length);
  return (
    <RowGroup title={t('settings.reading.title')}>
      <SwitchRow
        icon={List}
        label={t('settings.reading.headlinesOnly')}
        detail={t('settings.reading.headlinesOnlyDetail')}
        value={isHeadlinesOnly}
        onChange={(isOn) => useLayout.setState({ isHeadlinesOnly: isOn })}
        testID="headlines-only"
      />
      <Row
        icon={Route}
        label={t('thread.list.title')}
        value={followed === 0 ? t('settings.none') : String(followed)}
        onPress={() => router.navigate('/threads')}
      />
    </RowGroup>
  );
}
