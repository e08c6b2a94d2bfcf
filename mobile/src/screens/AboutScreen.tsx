import { StyleSheet, View } from 'react-native';

import Constants from 'expo-constants';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';
import Rss from 'lucide-react-native/icons/rss';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Explanation } from '@/components/about/Explanation';
import { OperatorLinks } from '@/components/about/OperatorLinks';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePublishers } from '@/hooks/usePublishers';
import { t } from '@/i18n';
import { MAX_TITLE_SCALE, SPACE } from '@/theme';

import type { ReactNode } from 'react';

const METHOD = [
  ['method.gather', Rss],
  ['method.write', PenLine],
  ['method.match', Quote],
] as const;

const PRIVACY = [
  ['privacy.server', Server],
  ['privacy.model', KeyRound],
  ['privacy.nobody', Lock],
] as const;

const CREDITS = ['geonames', 'kokoro', 'montserrat', 'lucide'] as const;

function explain([key, icon]: (typeof METHOD | typeof PRIVACY)[number]): ReactNode {
  return (
    <Explanation
      key={key}
      icon={icon}
      title={t(`about.${key}.title`)}
      text={t(`about.${key}.text`)}
    />
  );
}

export function AboutScreen(): ReactNode {
  const publishers = usePublishers().data?.publishers;
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('about.title')} testID="about-screen">
      <View style={styles.masthead}>
        <Logo size={64} />
        <Text variant="largeTitle" testID="wordmark" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {t('common.appName')}
        </Text>
        <Text tone="secondary" centered>
          {t('about.promise')}
        </Text>
      </View>
      <RowGroup title={t('about.method.title')}>{METHOD.map(explain)}</RowGroup>
      <Notice icon={TriangleAlert} tone="warning" message={t('about.method.caution')} />
      <RowGroup title={t('about.publishers.title')} footer={t('about.publishers.footer')}>
        <Row
          icon={Newspaper}
          label={t('mutes.publishers.title')}
          value={publishers?.length.toString()}
          onPress={() => router.navigate('/publishers')}
        />
      </RowGroup>
      <RowGroup title={t('about.privacy.title')}>{PRIVACY.map(explain)}</RowGroup>
      <OperatorLinks />
      <RowGroup
        title={t('about.credits.title')}
        footer={version && t('about.version', { version })}
      >
        {CREDITS.map((key) => (
          <Row
            key={key}
            label={t(`about.credits.${key}.name`)}
            detail={t(`about.credits.${key}.use`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.md },
});
