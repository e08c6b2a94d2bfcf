import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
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
import { OwnershipTag } from './OwnershipTag';

import type { Source, Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

/** A longer list opens with its first few, which are the quoted ones. */
const LONGEST_WHOLE_LIST = 6;
const SHOWN_AT_FIRST = 4;

function SourceRow({ story, source }: { story: Story; source: Source }): ReactNode {
  const { publisher, newsroom = publisher } = source;
  const isQuoted = story.evidence.flat().some(({ url }) => url === source.url);
  const details = [
    formatMoment(source.publishedAt, useToday()),
    isQuoted && t('story.sources.quoted'),
    newsroom !== publisher && t('story.sources.reprint', { newsroom }),
  ];

  return (
    <View testID="source" style={styles.row}>
      <Touchable
        role="link"
        hint={t('story.sources.hint')}
        onPress={() => void openSource(story, source)}
        testID="source-link"
        style={styles.link}
      >
        <View style={styles.names}>
          <View style={styles.publisher}>
            <Text variant="label" tone="action" style={styles.name}>
              {publisher}
            </Text>
            <Icon as={ExternalLink} size={14} tone="action" />
          </View>
          <OwnershipTag publisher={publisher} />
        </View>
        <Text variant="note">{source.title}</Text>
        <Text variant="meta" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <Touchable
        label={t('story.sources.muteNamed', { publisher })}
        onPress={() => mute({ kind: 'publisher', value: publisher })}
        testID="mute-publisher"
        style={styles.mute}
      >
        <Icon as={EyeOff} size={18} tone="secondary" />
        <Text variant="meta" tone="secondary">
          {t('story.sources.mute')}
        </Text>
      </Touchable>
    </View>
  );
}

export function SourceList({ story }: { story: Story }): ReactNode {
  const { sources } = story;
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole || sources.length <= LONGEST_WHOLE_LIST ? sources.length : SHOWN_AT_FIRST;
  const rest = sources.slice(shown);

  return (
    <RowGroup title={t('story.sources.title')} testID="sources">
      <Row
        icon={Newspaper}
        label={t('story.sources.newsrooms', { count: story.independentSources })}
        testID="newsrooms"
      />
      {sources.slice(0, shown).map((source) => (
        <SourceRow key={source.url} story={story} source={source} />
      ))}
      {rest.length > 0 && (
        <Row
          tone="action"
          label={t('story.sources.showRest', { count: rest.length })}
          detail={rest.map(({ publisher }) => publisher).join(', ')}
          onPress={() => setWhole(true)}
          trailing={<Icon as={ChevronDown} tone="action" />}
          testID="more-sources"
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.md, paddingLeft: SPACE.lg },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  publisher: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1 },
  mute: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: SPACE.lg },
});
