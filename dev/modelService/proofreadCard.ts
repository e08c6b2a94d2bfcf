import type { ProofData } from '@evenbrief/core/editorial/proofread';

const LOADED =
  /\b(?:shocking|horrific|disgraceful|outrage\w*|slams|stunning|devastating|chaos|fury)\b/i;

/** A proofreader that knows a few loaded words and nothing else. */
export function proofreadCard({ card, lines }: ProofData['cards'][number]): object {
  const faults = lines.flatMap(({ line, text }) => {
    const word = LOADED.exec(text.replace(/["“][^"”]*["”]/g, ''))?.[0];
    return word ? { line, fault: 'loaded', reason: `"${word}" passes judgement.` } : [];
  });
  return { card, faults };
}
