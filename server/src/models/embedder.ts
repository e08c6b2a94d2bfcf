export interface Embedder {
  /** The model and its precision. Vectors from embedders of different names cannot be compared. */
  name: string;
  /** From 0 to 1: how much its vectors count in grouping. Shared names and terms are the rest. */
  weight: number;
  /** One vector of unit length for each text. */
  embed(texts: string[]): Promise<Float32Array[]>;
}
