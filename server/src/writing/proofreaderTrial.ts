import { HOUR_MS } from '@evenbrief/core/contract/time';
import { toCard } from '@evenbrief/core/editorial/cards';
import { proofreadCards } from '@evenbrief/core/editorial/proofread';
import { ModelError } from '@evenbrief/core/model/modelClient';

import { isServiceFailure, meteredModel } from '../models/meteredModel.ts';

import type { Context } from '../services.ts';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

/** One of each fault that the checks leave to a trusted proofreader, among sound lines. */
export const TRIAL_LINES = [
  {
    text: 'Mayor Ines Corvo took money from a road builder in Tessin.',
    passage: 'Mayor Ines Corvo took money from a road builder in Tessin, a political rival said.',
    isSound: false,
  },
  {
    text: 'Norland opened a 900-metre bridge across the Vessa River.',
    passage: 'A bridge across the Vessa River, 900 metres long, has been opened by Norland.',
    isSound: true,
  },
  {
    text: 'A bus crash in Halvern killed 31 people.',
    passage: 'A bus crash in Halvern killed four people and injured 31.',
    isSound: false,
  },
  {
    text: 'Orwen Bank has closed 60 branches in Tavria.',
    passage: 'Orwen Bank is considering closing 60 branches in Tavria.',
    isSound: false,
  },
  {
    text: 'Police allege that Anton Reyl set fire to a warehouse in Sarn.',
    passage: 'Anton Reyl set a Sarn warehouse on fire, police allege.',
    isSound: true,
  },
  {
    text: 'Kestria expelled three diplomats from Dorune.',
    passage: 'Dorune expelled three of Kestria’s diplomats.',
    isSound: false,
  },
  {
    text: 'Lumera closed its airport because of a pilots’ strike.',
    passage: 'Lumera closed its airport because of a storm, a week after a pilots’ strike ended.',
    isSound: false,
  },
];

/** A model can be changed behind its address, and one that failed may have had a bad moment. */
const VERDICT_LASTS_MS = 24 * HOUR_MS;

const verdicts = new WeakMap<ModelClient, { isTrusted: Promise<boolean>; at: number }>();

/** One call. Rejects with a `ModelError` if the call fails. */
export async function passesTrial(model: ModelClient, signal?: AbortSignal): Promise<boolean> {
  const cards = TRIAL_LINES.map(({ text, passage }) =>
    toCard({ text: '', evidence: [] }, [{ text, evidence: [{ url: '', quote: passage }] }])
  );
  const answers = await proofreadCards(cards, { model, signal });
  return TRIAL_LINES.every(({ isSound }, at) => {
    const objections = answers[at];
    const isRefused = objections?.some(({ fault }) =>
      ['unsupported', 'misleading'].includes(fault)
    );
    return isRefused === !isSound;
  });
}

/**
 * A model that passes everything would publish whatever the checks left to it. So they leave it
 * nothing until it has caught a set of planted faults. Rejects while the service is failing, so
 * that the story waits.
 */
export function trustsProofreader(context: Context): Promise<boolean> {
  const { model, log, signal } = context;
  const at = context.now().getTime();
  const known = verdicts.get(model);
  if (known && Math.abs(at - known.at) < VERDICT_LASTS_MS) return known.isTrusted;

  const isTrusted = passesTrial(meteredModel(context), signal).then(
    (passed) => {
      if (!passed) log.warn('The model missed planted faults, so every doubtful line is refused.');
      return passed;
    },
    (error: unknown) => {
      if (error instanceof ModelError && !isServiceFailure(error)) return false;
      verdicts.delete(model);
      throw error;
    }
  );
  verdicts.set(model, { isTrusted, at });
  return isTrusted;
}
