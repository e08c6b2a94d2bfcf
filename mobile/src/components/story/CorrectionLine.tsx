import PencilLine from 'lucide-react-native/icons/pencil-line';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { t } from '@/i18n';

import { Notice } from '../Notice';

import type { Correction } from '@evenbrief/core/contract/story';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';
import type { ReactNode } from 'react';

function describe({ previous, current }: Correction, mutes: MuteFilter): string {
  if (mutes.mutesText(previous)) return t('story.correction.unquoted');
  return t(`story.correction.${current ? 'changed' : 'withdrawn'}`, { previous });
}

export function CorrectionLine({ corrections }: { corrections: Correction[] }): ReactNode {
  const mutes = useMuteFilter();
  if (corrections.length === 0) return null;
  const message = [...new Set(corrections.map((each) => describe(each, mutes)))].join('\n\n');
  return <Notice icon={PencilLine} tone="secondary" message={message} testID="correction" />;
}
