import { StyleSheet, View } from 'react-native';

import { independentNewsrooms } from '@evenbrief/core/filtering/newsrooms';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { mute } from '@/services/muting';
import { SPACE } from '@/theme';
import { formatMoment } from '@/utils/formatTime';
import { openSource } from '@/utils/storyLinks';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import type { Source, Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

function SourceRow({ source, onOpen }: { source: Source; onOpen: () => void }): ReactNode {
  const today = useToday();
  const { publisher, newsroom = publisher } = source;

  return (
    <View testID="source">
      <Touchable
        role="link"
        hint={t('story.sources.hint')}
        onPress={onOpen}
        testID="source-link"
        style={styles.link}
      >
        <View style={styles.words}>
          <Text variant="label" tone="action">
            {publisher}
          </Text>
          <Text variant="note">{source.title}</Text>
          {newsroom !== publisher && (
            <Text variant="meta" tone="secondary">
              {t('story.sources.reprint', { newsroom })}
            </Text>
          )}
        </View>
        <Icon as={ExternalLink} tone="action" />
      </Touchable>
      <View style={styles.foot}>
        <Text variant="meta" tone="secondary">
          {formatMoment(source.publishedAt, today)}
        </Text>
        <Touchable
          label={t('story.sources.muteNamed', { publisher })}
          onPress={() => mute({ kind: 'publisher', value: publisher })}
          testID="mute-publisher"
          style={styles.mute}
        >
          <Icon as={EyeOff} size={16} tone="secondary" />
          <Text variant="tag" tone="secondary">
            {t('story.sources.mute')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

/** A story lists only some of its reports, so its count of newsrooms can exceed their names. */
function nameNewsrooms(story: Story): string {
  const known = independentNewsrooms(story.sources);
  const names = known.join(', ');
  const count = story.independentSources - known.length;
  return count > 0 ? t('story.sources.andMore', { names, count }) : names;
}

export function SourceList({ story }: { story: Story }): ReactNode {
  return (
    <RowGroup title={t('story.sources.title')} testID="sources">
      <Row
        icon={Newspaper}
        label={t('story.sources.newsrooms', { count: story.independentSources })}
        detail={nameNewsrooms(story)}
        testID="newsrooms"
      />
      {story.sources.map((source) => (
        <SourceRow key={source.url} source={source} onOpen={() => void openSource(story, source)} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', gap: SPACE.md, paddingTop: SPACE.lg, paddingHorizontal: SPACE.lg },
  words: { flex: 1, gap: SPACE.xs },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  mute: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
