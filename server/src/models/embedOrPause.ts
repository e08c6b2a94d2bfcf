import { endOutage, noteOutage } from './outages.ts';

import type { Context } from '../services.ts';

const TEXT_EMBEDDED = 400;

export const embeddedText = ({ title, text }: { title: string; text: string }): string =>
  `${title}. ${text.slice(0, TEXT_EMBEDDED)}`;

/** Undefined if the embedder cannot run, which pauses the work that needs it. */
export async function embedOrPause(
  context: Context,
  texts: string[]
): Promise<Float32Array[] | undefined> {
  let vectors;
  try {
    vectors = await context.embedder.embed(texts);
  } catch (error) {
    context.signal.throwIfAborted();
    await noteOutage(context, { model: 'embedder', code: 'embedder_unavailable', error });
    return undefined;
  }
  await endOutage(context.db, 'embedder');
  return vectors;
}
