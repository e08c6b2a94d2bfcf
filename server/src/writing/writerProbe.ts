import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { ModelError } from '@evenbrief/core/model/modelClient';

import { meteredModel } from '../models/meteredModel.ts';

import type { Context } from '../services.ts';
import type { Report } from '@evenbrief/core/editorial/types';

const PLAIN_REPORT: Report = {
  publisher: 'Example News',
  title: 'Norland opens bridge across the Vessa River',
  text: 'Norland opened a road bridge across the Vessa River after four years of work. The bridge is 900 metres long. Building it cost €210 million.',
  url: 'https://news.example/bridge',
  publishedAt: '2020-01-01T12:00:00.000Z',
};

/** Tells a model that writes nothing from a story that cannot be written, by setting it an easy one. */
export async function canWrite(context: Context, proofread: boolean): Promise<boolean> {
  const { signal } = context;
  const options = { model: meteredModel(context), signal, repair: false, proofread };
  try {
    const [result] = await writeStories([{ reports: [PLAIN_REPORT], maxStories: 1 }], options);
    return result?.unanswered === false;
  } catch (error) {
    if (error instanceof ModelError) return false;
    throw error;
  }
}
