import type { Half } from './fileNames.ts';
import type { GraphWriter } from './graphWriter.ts';
import type { HalfTensor } from './safetensors.ts';

export interface Architecture {
  layers: number;
  heads: number;
  headSize: number;
}

const LAYER_NORM_EPSILON = 1e-7;
/** Seven bits, because eight overflow the integer multiply of processors without VNNI. */
const LARGEST_WEIGHT = 63;

/** Turns an [outputs, inputs] matrix into [inputs, outputs] integers with a scale per output. */
function quantise({ shape: [outputs = 0, inputs = 0], values }: HalfTensor): {
  integers: Int8Array;
  scales: Float32Array;
} {
  const integers = new Int8Array(values.length);
  const scales = Float32Array.from({ length: outputs }, (_, output) => {
    const row = values.subarray(output * inputs, (output + 1) * inputs);
    const scale = row.reduce((most, value) => Math.max(most, Math.abs(value)), 0) / LARGEST_WEIGHT;
    row.forEach((value, input) => (integers[input * outputs + output] = Math.round(value / scale)));
    return scale;
  });
  return { integers, scales };
}

/**
 * Writes one half of DeBERTa-v3 with a classification head (He et al., arXiv:2111.09543) for one
 * unpadded sequence. The lower turns `tokens` into `hidden`. The upper turns
 * `hidden` into `logits`. Both take the `buckets` and `distances` of `relativePositions`.
 */
export function writeDebertaGraph(
  graph: GraphWriter,
  tensor: (name: string) => HalfTensor,
  { layers, heads, headSize }: Architecture,
  half: Half
): Uint8Array {
  const { apply, integers } = graph;
  const floats = (name: string): string => {
    const { shape, values } = tensor(name);
    return graph.weights('FLOAT', shape, new Float32Array(values));
  };
  const normalise = (name: string, value: string): string =>
    apply('LayerNormalization', [value, floats(`${name}.weight`), floats(`${name}.bias`)], {
      epsilon: LAYER_NORM_EPSILON,
    });
  const exactDense = (name: string, value: string): string =>
    apply('Gemm', [value, floats(`${name}.weight`), floats(`${name}.bias`)], { transB: 1 });

  // A few tokens have huge activations, so each token is scaled on its own before quantising.
  const dense = (name: string, value: string): string => {
    const matrix = tensor(`${name}.weight`);
    const quantised = quantise(matrix);
    const size = apply('ReduceMax', [apply('Abs', [value])], { axes: [1] });
    const product = apply('com.microsoft.DynamicQuantizeMatMul', [
      apply('Div', [value, size]),
      graph.weights('INT8', matrix.shape.toReversed(), quantised.integers),
      graph.weights('FLOAT', [quantised.scales.length], quantised.scales),
    ]);
    return apply('Add', [apply('Mul', [product, size]), floats(`${name}.bias`)]);
  };

  const buckets = graph.input('buckets', 'INT32');
  const distances = apply('Expand', [graph.input('distances', 'INT32'), integers(heads, 1, 1)]);
  const flip = (value: string): string => apply('Transpose', [value], { perm: [0, 2, 1] });
  const distancesBack = flip(distances);
  const positions = normalise(
    'deberta.encoder.LayerNorm',
    floats('deberta.encoder.rel_embeddings.weight')
  );
  const scoreScale = graph.weights('FLOAT', [1], Float32Array.of(Math.sqrt(3 * headSize)));
  const byHead = (value: string): string =>
    apply('Transpose', [apply('Reshape', [value, integers(-1, heads, headSize)])], {
      perm: [1, 0, 2],
    });

  const attend = (name: string, hidden: string): string => {
    const project = (part: string): string => byHead(dense(`${name}.${part}_proj`, hidden));
    const againstPositions = (content: string, part: string, index: string): string => {
      const table = apply(
        'Gather',
        [byHead(exactDense(`${name}.${part}_proj`, positions)), buckets],
        { axis: 1 }
      );
      return apply('GatherElements', [apply('MatMul', [content, flip(table)]), index], { axis: 2 });
    };
    const [query, key] = [project('query'), project('key')];
    const scores = apply('Sum', [
      apply('MatMul', [query, flip(key)]),
      againstPositions(query, 'key', distances),
      flip(againstPositions(key, 'query', distancesBack)),
    ]);
    const mixed = apply('MatMul', [
      apply('Softmax', [apply('Div', [scores, scoreScale])]),
      project('value'),
    ]);
    return apply('Reshape', [
      apply('Transpose', [mixed], { perm: [1, 0, 2] }),
      integers(-1, heads * headSize),
    ]);
  };

  const addResidual = (name: string, value: string, residual: string): string =>
    normalise(`${name}.LayerNorm`, apply('Add', [dense(`${name}.dense`, value), residual]));

  const throughLayers = (first: number, input: string): string => {
    let hidden = input;
    for (let layer = first; layer < first + layers / 2; layer += 1) {
      const name = `deberta.encoder.layer.${layer}`;
      const attended = attend(`${name}.attention.self`, hidden);
      hidden = addResidual(`${name}.attention.output`, attended, hidden);
      const widened = apply('com.microsoft.Gelu', [dense(`${name}.intermediate.dense`, hidden)]);
      hidden = addResidual(`${name}.output`, widened, hidden);
    }
    return hidden;
  };

  if (half === 'lower') {
    const words = tensor('deberta.embeddings.word_embeddings.weight');
    const embedded = apply('Gather', [
      graph.weights('FLOAT16', words.shape, words.values),
      graph.input('tokens', 'INT32'),
    ]);
    const start = normalise(
      'deberta.embeddings.LayerNorm',
      apply('CastLike', [embedded, scoreScale])
    );
    return graph.encode({ hidden: throughLayers(0, start) });
  }

  const hidden = throughLayers(layers / 2, graph.input('hidden', 'FLOAT'));
  const pooled = apply('com.microsoft.Gelu', [
    exactDense('pooler.dense', apply('Gather', [hidden, integers(0)])),
  ]);
  return graph.encode({ logits: exactDense('classifier', pooled) });
}
