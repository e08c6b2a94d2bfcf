export interface ModelConnection {
  /** The service's base address, ending in `/v1` or the like. */
  url: string;
  model: string;
  key?: string;
}

export interface ModelRequest {
  system: string;
  user: string;
  maxTokens: number;
  /** Asks for JSON of this shape where the service can enforce it. */
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  signal?: AbortSignal;
}

export interface ModelAnswer {
  text: string;
  usage: { inputTokens: number; outputTokens: number };
}

export interface ModelClient {
  /** Rejects with a `ModelError`. */
  complete(request: ModelRequest): Promise<ModelAnswer>;
}

export type ModelFailure =
  'invalid-key' | 'quota' | 'timeout' | 'unavailable' | 'too-large' | 'bad-answer' | 'refused';

export class ModelError extends Error {
  readonly kind: ModelFailure;
  /** How long the service asked us to wait, if it said. */
  readonly retryAfterMs: number | undefined;

  /** `reason` is the service's own explanation, and never holds the key. */
  constructor(kind: ModelFailure, reason: string, retryAfterMs?: number) {
    super(reason);
    this.name = 'ModelError';
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}
