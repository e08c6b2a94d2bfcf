export interface Embedder {
  /** The model and its precision. Vectors from embedders of different names cannot be compared. */
  name: string;
  /** One vector of unit length for each text. */
  embed(texts: string[]): Promise<Float32Array[]>;
}
