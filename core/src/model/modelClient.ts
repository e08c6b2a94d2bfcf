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

export interface ModelUsage {
  inputTokens: number;
  outputTokens: number;
}

export interface ModelAnswer {
  text: string;
  usage: ModelUsage;
}

export interface ModelClient {
  /** Rejects with a `ModelError`. */
  complete(request: ModelRequest): Promise<ModelAnswer>;
}

export type ModelFailure =
  | 'invalid-key'
  | 'quota'
  | 'timeout'
  | 'unavailable'
  /** The prompt or its answer did not fit. A smaller request may work. */
  | 'too-large'
  /** The service works, but this prompt got no usable answer. */
  | 'bad-answer'
  /** The service will not work as set up: an unknown model, a wrong address, a barred region. */
  | 'refused';

export class ModelError extends Error {
  readonly kind: ModelFailure;
  /** How long the service asked us to wait, if it said. */
  readonly retryAfterMs: number | undefined;
  /** What the call cost, when the model ran but its answer was unusable. */
  readonly usage: ModelUsage | undefined;
  /** Moderation objected to this prompt, so another prompt may pass whatever the `kind`. */
  readonly flaggedInput: boolean;

  /** `reason` is the service's own explanation, and never holds the key. */
  constructor(
    kind: ModelFailure,
    reason: string,
    retryAfterMs?: number,
    details: { usage?: ModelUsage; flaggedInput?: boolean } = {}
  ) {
    super(reason);
    this.name = 'ModelError';
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
    this.usage = details.usage;
    this.flaggedInput = details.flaggedInput ?? false;
  }
}
