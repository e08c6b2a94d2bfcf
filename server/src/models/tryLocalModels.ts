import type { LocalModels } from './localModels.ts';

export interface ModelTrial {
  model: string;
  seconds: number;
  /** What went wrong and what to do about it, or null if the model works. */
  problem: string | null;
}

const REPORT = 'The Tarn dam held through the night, and nobody was hurt.';
const RETELLING = 'The Tarn dam held overnight.';
const OPPOSITE = 'The Tarn dam collapsed in the night.';
const UNRELATED = 'The central bank raised interest rates.';

const ADVICE =
  'Check that MODELS_DIR is writable with 2.5 GB free, and that this machine reaches huggingface.co. ' +
  'If all that holds, empty MODELS_DIR so that the models download again.';

const likeness = (a?: Float32Array, b?: Float32Array): number =>
  a?.reduce((sum, value, at) => sum + value * (b?.[at] ?? NaN), 0) ?? NaN;

async function trial(model: string, answersRightly: () => Promise<boolean>): Promise<ModelTrial> {
  const start = performance.now();
  const failure = await answersRightly().then(
    (isRight) => (isRight ? null : 'It gave a wrong answer'),
    (error: Error) => error.message.replace(/\.$/, '')
  );
  const seconds = (performance.now() - start) / 1000;
  return { model, seconds, problem: failure === null ? null : `${failure}. ${ADVICE}` };
}

/** Sets each model one question with a known answer, which downloads it if need be. Never throws. */
export async function tryLocalModels({
  embedder,
  meaning,
  voice,
}: LocalModels): Promise<ModelTrial[]> {
  return [
    await trial('Embedder', async () => {
      const [report, retelling, unrelated] = await embedder.embed([REPORT, RETELLING, UNRELATED]);
      return likeness(report, retelling) > likeness(report, unrelated);
    }),
    await trial('Entailment model', async () => {
      const pairs = [RETELLING, OPPOSITE].map((claim) => ({ passage: REPORT, claim }));
      const [retelling, opposite] = await meaning.supports(pairs);
      return retelling === true && opposite === false;
    }),
    await trial('Voice', async () => {
      const { samples } = await voice.speak(RETELLING);
      return samples.some((sample) => Math.abs(sample) > 0.01);
    }),
  ];
}
