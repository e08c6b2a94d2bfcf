import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { REPORT_REASONS } from '@evenbrief/core/contract/report';
import { useLocalSearchParams } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { AbsentStory } from '@/components/story/AbsentStory';
import { Text } from '@/components/Text';
import { useStory } from '@/hooks/useStory';
import { t } from '@/i18n';
import { sendReport } from '@/services/reports';
import { showToast } from '@/stores/toast';
import { SPACE } from '@/theme';
import { goBack } from '@/utils/goBack';
import { isReportable } from '@/utils/reportLinks';
import { shortHash } from '@/utils/shortHash';

import type { ReportReason } from '@evenbrief/core/contract/report';
import type { Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

function ReportForm({ story, factMark }: { story: Story; factMark?: string }): ReactNode {
  // Fixed on opening, so that the report is about the words that the reader chose.
  const [subject] = useState(() => {
    const fact = story.facts.findIndex((each) => shortHash(each) === factMark);
    return fact < 0 ? undefined : { fact, factText: story.facts[fact] };
  });
  const [reason, setReason] = useState<ReportReason>();
  const [isSent, setSent] = useState(false);

  async function send(): Promise<void> {
    if (!reason) return;
    setSent(true);
    goBack();
    const outcome = await sendReport(story.id, { reason, ...subject });
    const isTaken = outcome === 'sent' || outcome === 'waiting';
    showToast({
      message: t(`story.report.outcome.${outcome}`),
      tone: isTaken ? undefined : 'danger',
    });
  }

  return (
    <>
      <Card style={styles.subject}>
        <Text variant="tag" tone="secondary">
          {t(subject ? 'story.report.fact' : 'story.report.story')}
        </Text>
        <Text variant={subject ? 'body' : 'rowTitle'}>{subject?.factText ?? story.headline}</Text>
      </Card>
      <RowGroup title={t('story.report.question')} footer={t('story.report.footer')}>
        {REPORT_REASONS.map((each) => (
          <Row
            key={each}
            role="radio"
            checked={each === reason}
            label={t(`story.report.reasons.${each}.label`)}
            detail={t(`story.report.reasons.${each}.detail`)}
            onPress={() => setReason(each)}
            trailing={
              <Icon
                as={each === reason ? CircleCheck : Circle}
                size={24}
                tone={each === reason ? 'action' : 'secondary'}
              />
            }
          />
        ))}
      </RowGroup>
      <Button
        label={t('story.report.send')}
        disabled={!reason || isSent}
        onPress={() => void send()}
        testID="send-report"
      />
    </>
  );
}

export function ReportScreen(): ReactNode {
  const params = useLocalSearchParams<{ story: string; fact?: string }>();
  const lookup = useStory(params.story);

  function body(): ReactNode {
    if (!lookup.story) return <AbsentStory {...lookup} />;
    if (!isReportable(lookup.story)) return <Text>{t('story.report.outcome.refused')}</Text>;
    return <ReportForm story={lookup.story} factMark={params.fact} />;
  }
  return (
    <Screen title={t('story.report.title')} testID="report-screen">
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({ subject: { gap: SPACE.xs } });
