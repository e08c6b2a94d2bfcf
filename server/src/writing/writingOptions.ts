import { meteredModel } from '../models/meteredModel.ts';
import { trustsProofreader } from './proofreaderTrial.ts';

import type { Context } from '../services.ts';
import type { WritingOptions } from '@evenbrief/core/editorial/writeStories';

export function writingOptions(
  context: Context,
  { repair, proofread }: { repair: boolean; proofread: boolean }
): WritingOptions {
  const { meaning, signal } = context;
  return {
    model: meteredModel(context),
    meaning,
    signal,
    repair,
    proofread,
    trustsProofreader: () => trustsProofreader(context),
  };
}
