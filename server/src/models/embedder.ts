export interface Embedder {
  /** From 0 to 1: how much its vectors count in grouping. Shared names and terms are the rest. */
  weight: number;
  /** One vector of unit length for each text. */
  embed(texts: string[]): Promise<Float32Array[]>;
}
