/** The model is kept as two graphs, each with half of its layers. */
export const HALVES = ['lower', 'upper'] as const;
export type Half = (typeof HALVES)[number];

export const CHECKPOINT_FILE = 'model.safetensors';

// Renumber both when the graph changes, so that servers convert again.
export const graphFile = (half: Half): string => `${half}-1.onnx`;
export const weightsFile = (half: Half): string => `${half}-1.weights`;
