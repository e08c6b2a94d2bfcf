import { LIMITS } from '@evenbrief/core/contract/limits';
import { everyFactOf } from '@evenbrief/core/editorial/cards';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';
import { renewEvidence } from '@evenbrief/core/editorial/renewEvidence';
import { foldText } from '@evenbrief/core/filtering/phrases';

import { noteHistory } from '../editing/history.ts';
import { allows, stateAfter } from '../editing/storyStates.ts';
import { saveStory } from '../publishing/saveStory.ts';
import { SetupError } from '../setupError.ts';
import { cardOf, toReport } from '../writing/dossier.ts';
import { changeStory, droppedLines, freshDraft, requireChange, wrongState } from './changeStory.ts';
import { withoutFacts } from './mendStory.ts';

import type { Desk } from '../services.ts';

export interface Dropped {
  fact: string;
  /** Too few facts are left, so it is hidden until the writer has found another. */
  isHidden: boolean;
  /** The lines still shown that say much the same. */
  echoes: string[];
}

/** `wanted` is a fact's number, counted from 1, or words that only one fact has. */
function findFact(facts: string[], wanted: string): string {
  const words = foldText(wanted);
  const matches = /^\d+$/.test(words)
    ? facts.filter((_, index) => index + 1 === Number(words))
    : facts.filter((fact) => words && foldText(fact).includes(words));
  if (matches.length === 1 && matches[0]) return matches[0];
  throw new SetupError(
    `${matches.length > 1 ? 'Several facts match' : 'No fact matches'} "${wanted}". Give its number, from 1 to ${facts.length}, as "stories why" shows it.`
  );
}

/** Takes a fact back as a correction, and bars it from later drafts. */
export function dropFact(context: Desk, id: string, wanted: string): Promise<Dropped> {
  return changeStory(context, id, async (desk, dossier) => {
    const { record, story } = dossier;
    if (!story) throw wrongState(record, 'lose a fact');
    const fact = findFact(everyFactOf(story), wanted);
    const card = withoutFacts(story, [fact]);
    const isHidden = card.facts.length < LIMITS.minFacts;
    const state = isHidden ? stateAfter(record.state, 'lapse') : record.state;
    const columns = {
      state,
      barredLines: [...new Set([...record.barredLines, fact])],
      ...(isHidden && allows(state, 'publish') && { dueAt: desk.now(), failures: 0 }),
    };
    await saveStory(desk, dossier, columns, {
      card,
      replaced: [{ previous: fact, current: null }],
    });
    await noteHistory(desk, id, 'Corrected.', [{ text: fact, reason: 'The operator dropped it.' }]);

    const lines = [card.headline, ...everyFactOf(card)];
    return { fact, isHidden, echoes: lines.filter((line) => compareFacts(fact, line) === 'same') };
  });
}

/** Has a worker write it afresh. Readers keep the old text until a new one passes the checks. */
export function redraftStory(context: Desk, id: string): Promise<void> {
  return changeStory(context, id, async (desk, dossier) => {
    requireChange(dossier.record, 'publish', 'be redrafted');
    await saveStory(desk, dossier, freshDraft(desk));
    await noteHistory(desk, id, 'The operator ordered a new draft.');
  });
}

/** Undoes a withdrawal. Returns false if the story stays hidden until it is redrafted. */
export function restoreStory(context: Desk, id: string): Promise<boolean> {
  return changeStory(context, id, async (desk, dossier) => {
    const { record, story } = dossier;
    requireChange(record, 'restore', 'be restored');
    // Its sources may have been edited, or its news overtaken, while nobody kept it true.
    const reports = dossier.reports.map((report) => toReport(report, false));
    const { card, dropped = [] } = story ? await renewEvidence(cardOf(story), reports) : {};
    const stands =
      !!card &&
      card.facts.length >= LIMITS.minFacts &&
      dropped.length === 0 &&
      record.toldTurn >= record.turn;

    const restored = stateAfter(record.state, 'restore');
    const barredLines = droppedLines(dossier);
    if (stands) {
      const columns = { state: stateAfter(restored, 'publish'), barredLines };
      await saveStory(desk, dossier, columns, { card, replaced: [] });
    } else await saveStory(desk, dossier, { state: restored, barredLines, ...freshDraft(desk) });
    await noteHistory(desk, id, `The operator restored it${stands ? '' : ', for a new draft'}.`);
    return stands;
  });
}
