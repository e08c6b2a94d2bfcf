import { t } from '@/i18n';

import type { Chapter, Span } from '@evenbrief/core/contract/brief';

// A player can report a moment just short of the one asked for, which is in the span before.
const LANDING_MARGIN_SEC = 0.05;

export const spanAt = <T extends Span>(spans: T[], positionSec: number): T | undefined =>
  spans.find(({ startSec, endSec }) => positionSec >= startSec && positionSec < endSec);

/** Where to go to hear a chapter from its first line. */
export const entryOf = (chapter: Chapter): number =>
  (chapter.lines[0] ?? chapter).startSec + LANDING_MARGIN_SEC;

/** The position itself, or the end of the skipped span that it is in. */
export function audibleFrom(skipped: Span[], positionSec: number): number {
  const span = spanAt(skipped, positionSec);
  return span ? span.endSec + LANDING_MARGIN_SEC : positionSec;
}

/** A rewind that ends in a skipped span carries on before it, or it could never get past one. */
export function audibleBefore(skipped: Span[], positionSec: number): number {
  const span = spanAt(skipped, positionSec);
  return span ? audibleBefore(skipped, positionSec - (span.endSec - span.startSec)) : positionSec;
}

/** How much has been heard on reaching a position in the file. */
export const heardTime = (skipped: Span[], positionSec: number): number =>
  skipped.reduce(
    (heard, { startSec, endSec }) => heard - Math.max(0, Math.min(positionSec, endSec) - startSec),
    positionSec
  );

/** The position in the file at which this much has been heard. */
export const positionOfHeard = (skipped: Span[], heardSec: number): number =>
  skipped.reduce(
    (position, { startSec, endSec }) => position + (position > startSec ? endSec - startSec : 0),
    heardSec
  );

/** "4:05". */
export function formatPosition(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "4 min 5 s", which nobody takes for a time of day. */
export const formatLength = (seconds: number): string =>
  t('player.length', { minutes: Math.floor(seconds / 60), seconds: Math.floor(seconds % 60) });

/** "4 minutes 5 seconds", for screen readers. */
export const speakLength = (seconds: number): string =>
  `${t('player.minutes', { count: Math.floor(seconds / 60) })} ${t('player.seconds', { count: Math.floor(seconds % 60) })}`;
