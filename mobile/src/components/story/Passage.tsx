import { View } from 'react-native';

import ExternalLink from 'lucide-react-native/icons/external-link';

import { t } from '@/i18n';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { markSharedWords } from '@/utils/storyText';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OwnershipTag } from './OwnershipTag';

import type { SharedPassage } from '@/utils/passages';
import type { Source } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

interface PassageProps extends SharedPassage {
  fact: string;
  onOpen: (source: Source) => void;
}

/** A source's own words, with those that the fact uses highlighted. */
export function Passage({ quotes, sources, fact, onOpen }: PassageProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="passage" style={styles.passage}>
      {quotes.map((quote, position) => (
        <Text key={quote} selectable style={position > 0 && styles.further}>
          “
          {markSharedWords(quote, fact).map(({ text, isShared }, index) => (
            <Text key={index} style={isShared && styles.shared}>
              {text}
            </Text>
          ))}
          ”
        </Text>
      ))}
      <View style={styles.links}>
        {sources.map((source) => (
          <Touchable
            key={source.url}
            role="link"
            label={t('story.facts.readAt', { publisher: source.publisher })}
            onPress={() => onOpen(source)}
            style={styles.link}
          >
            <Text variant="label" tone="action" style={styles.publisher}>
              {source.publisher}
            </Text>
            <Icon as={ExternalLink} size={14} tone="action" />
            <OwnershipTag publisher={source.publisher} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  passage: {
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.field,
  },
  further: { marginTop: SPACE.sm },
  shared: { backgroundColor: colors.tint },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    maxWidth: '100%',
  },
  publisher: { flexShrink: 1 },
}));
