import { useState } from 'react';
import { LayoutAnimation, StyleSheet, View } from 'react-native';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import Quote from 'lucide-react-native/icons/quote';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { t } from '@/i18n';
import { SPACE } from '@/theme';
import { gatherPassages } from '@/utils/passages';
import { isReportable, openReport } from '@/utils/reportLinks';
import { openSource } from '@/utils/storyLinks';

import { Icon } from '../Icon';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Passage } from './Passage';

import type { Evidence, Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

interface FactRowProps {
  story: Story;
  fact: string;
  evidence: Evidence[];
  isNew: boolean;
}

/** A fact that opens to show the passages that support it. */
export function FactRow({ story, fact, evidence, isNew }: FactRowProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const isStill = useIsMotionReduced();
  const passages = gatherPassages(evidence, story.sources);
  const count = passages.length;

  function toggle(): void {
    if (!isStill) LayoutAnimation.configureNext(LayoutAnimation.create(200, 'easeOut', 'opacity'));
    setOpen(!isOpen);
  }

  return (
    <View>
      <Touchable
        expanded={isOpen}
        hint={t('story.facts.hint')}
        onPress={toggle}
        testID="fact"
        style={styles.fact}
      >
        {isNew && <Tag label={t('story.facts.isNew')} tone="success" testID="new-fact" />}
        <Text variant="reading" style={styles.words}>
          {fact}
        </Text>
        <View style={styles.prompt}>
          <Icon as={Quote} size={12} tone="action" filled />
          <Text variant="tag" tone="action">
            {isOpen ? t('story.facts.hide', { count }) : t('story.facts.show', { count })}
          </Text>
          <Icon as={isOpen ? ChevronUp : ChevronDown} size={16} tone="action" />
        </View>
      </Touchable>
      {isOpen && (
        <View style={styles.passages}>
          {passages.map((passage) => (
            <Passage
              key={passage.quotes[0]}
              {...passage}
              fact={fact}
              onOpen={(source) => void openSource(story, source)}
            />
          ))}
          {isReportable(story) && (
            <Touchable
              label={t('story.report.aboutFact')}
              onPress={() => openReport(story, fact)}
              testID="report-fact"
              style={[styles.prompt, styles.report]}
            >
              <Icon as={Flag} size={14} tone="secondary" />
              <Text variant="tag" tone="secondary" style={styles.label}>
                {t('story.report.title')}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start', gap: SPACE.sm, padding: SPACE.lg },
  words: { alignSelf: 'stretch' },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  passages: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  report: { alignSelf: 'flex-start' },
  label: { flexShrink: 1 },
});
