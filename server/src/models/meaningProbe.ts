import { endOutage, noteOutage } from './outages.ts';

import type { Context } from '../services.ts';

const PLAIN_PAIR = { passage: 'The office opened at noon.', claim: 'The office opened.' };

/**
 * Tells an outage of the meaning check from a text that breaks it, and starts or ends the pause.
 * While it fails, the drafting model is not paid for drafts that could not be checked.
 */
export async function canCheckMeaning(context: Context): Promise<boolean> {
  try {
    await context.meaning.supports([PLAIN_PAIR]);
  } catch (error) {
    context.signal.throwIfAborted();
    await noteOutage(context, { model: 'meaning', code: 'meaning_unavailable', error });
    return false;
  }
  await endOutage(context.db, 'meaning');
  return true;
}
