import { LIMITS } from '@evenbrief/core/contract/limits';
import { SECOND_MS } from '@evenbrief/core/contract/time';
import { findReplaced } from '@evenbrief/core/editorial/toStory';
import { Histogram } from 'prom-client';

import { noteHistory } from '../editing/history.ts';
import { stateAfter } from '../editing/storyStates.ts';
import { cardSoFar } from '../writing/dossier.ts';
import { commitIfUnchanged, markSearched, saveStory, withReportsOf } from './saveStory.ts';

import type { Desk } from '../services.ts';
import type { Draft } from '../writing/dossier.ts';

const waitSeconds = new Histogram({
  name: 'evenbrief_story_wait_seconds',
  help: 'From the admission of a story to its publication',
  labelNames: ['major'],
  buckets: [10, 120, 900, 3600],
});

/** Publishes what passed the checks, or notes the refusal. A published story then keeps its text. */
export function publishDraft(context: Desk, { dossier, checked, refusals }: Draft): Promise<void> {
  const written = dossier.record;
  return commitIfUnchanged(context, dossier, async (desk, current) => {
    const { record, story } = current;
    const isOrdered = record.isOrdered && !written.isOrdered;
    // An order or a turn that came during the draft is still to be written. So is a refused story that has grown.
    const isStillDue =
      isOrdered || record.turn > written.turn || (!checked && record.newsrooms > written.newsrooms);
    const done = {
      dueAt: isStillDue ? desk.now() : null,
      failures: 0,
      isOrdered,
      newsroomsWhenWritten: written.newsrooms,
    };
    if (!checked) {
      const state = isStillDue ? record.state : stateAfter(record.state, 'refuse');
      await saveStory(desk, current, { ...done, state });
      return noteHistory(desk, record.id, 'The draft was refused.', refusals);
    }

    const state = stateAfter(record.state, 'publish');
    // An update keeps its earlier passages as they were, so those are still to be renewed.
    const isWhollyNew = !cardSoFar(dossier);
    const renewedChanges = isWhollyNew ? written.changes : record.renewedChanges;
    const columns = { ...done, state, toldTurn: written.turn, renewedChanges };
    const { category } = checked;
    // The operator found fault with the old text, so each line that goes is a correction.
    const replaced =
      story && written.isOrdered
        ? findReplaced(story, checked, [story.headline, ...story.facts])
        : checked.replaced;
    await saveStory(desk, withReportsOf(dossier, current), columns, {
      card: checked,
      replaced,
      category,
    });
    if (isWhollyNew) await markSearched(desk.db, dossier);
    await noteHistory(desk, record.id, story ? 'Updated.' : 'Published.', refusals);
    if (story) return;
    waitSeconds.observe(
      { major: String(record.significance >= LIMITS.alertSignificance) },
      (+desk.now() - +(written.dueAt ?? desk.now())) / SECOND_MS
    );
  });
}
