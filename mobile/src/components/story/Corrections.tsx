import { View } from 'react-native';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';
import { linesOf } from '@/stores/seenLines';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { finalWording } from '@/utils/timeline/catchUp';

import { Text } from '../Text';

import type { Correction, Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

interface CorrectionsProps {
  story: Story;
  corrections: Correction[];
}

/** A line that a mute or a later fact has taken from the story is not brought back here. */
function describeNew(story: Story, correction: Correction): string {
  const current = finalWording(story, correction);
  if (current === null) return t('story.correction.withdrawn');
  return linesOf(story).includes(current) ? current : t('story.correction.gone');
}

/** Each corrected line's old and new words, together. */
export function Corrections({ story, corrections }: CorrectionsProps): ReactNode {
  const styles = useStyles();
  const mutes = useMuteFilter();
  return corrections.map((correction, index) => (
    <View key={index} testID="correction" style={styles.pair}>
      <View style={[styles.side, styles.old]}>
        <Text variant="tag" tone="secondary">
          {t('story.correction.was')}
        </Text>
        <Text variant="note" tone="secondary">
          {mutes.mutesText(correction.previous)
            ? t('story.correction.unquoted')
            : correction.previous}
        </Text>
      </View>
      <View style={[styles.side, styles.new]}>
        <Text variant="tag" tone="warning">
          {t('story.correction.now')}
        </Text>
        <Text variant="note">{describeNew(story, correction)}</Text>
      </View>
    </View>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  pair: { overflow: 'hidden', borderRadius: RADIUS.md },
  side: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  old: { backgroundColor: colors.field },
  new: { backgroundColor: colors.warningTint },
}));
