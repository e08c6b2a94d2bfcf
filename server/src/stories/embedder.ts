export interface Embedder {
  /** One vector of unit length for each text. */
  embed(texts: string[]): Promise<Float32Array[]>;
}
