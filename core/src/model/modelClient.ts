export interface ModelConnection {
  /** The service's base address, ending in `/v1` or the like. */
  url: string;
  model: string;
  key?: string;
}

export interface ModelRequest {
  system: string;
  user: string;
  /** Room for the answer itself. The client adds what the model needs for its reasoning. */
  maxTokens: number;
  /** Any answer will do, however early it is cut off, so it is never asked for again. */
  acceptsCutOff?: boolean;
  /** Asks for JSON of this shape where the service can enforce it. */
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  signal?: AbortSignal;
}

export interface ModelUsage {
  inputTokens: number;
  outputTokens: number;
}

export interface ModelAnswer {
  /** As the model wrote it, so it may hold reasoning tags, code fences or chatter. */
  text: string;
  usage: ModelUsage;
  /** The text ends at the token limit. What is whole in it still stands. */
  isCutOff?: boolean;
}

export interface ModelClient {
  /** Rejects with a `ModelError`. */
  complete(request: ModelRequest): Promise<ModelAnswer>;
  /** The names of the models that the service offers today. Rejects with a `ModelError`. */
  listModels?(signal?: AbortSignal): Promise<string[]>;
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

/** Causes that waiting does not cure, each of which asks something else of the key's owner. */
export const OBSTACLES = [
  /** With `quota`: the account has no credit, or no allowance at all for this model. */
  'no-credit',
  /** With `invalid-key` or `refused`: the service does not serve the caller's country. */
  'region',
  /** With `invalid-key`: the service knows the key but does not let it do this. */
  'no-permission',
  /** With `refused`: the service has retired the model, or never had it. */
  'unknown-model',
] as const;

export type Obstacle = (typeof OBSTACLES)[number];

export class ModelError extends Error {
  readonly kind: ModelFailure;
  /** How long the service asked us to wait, if it said. */
  readonly retryAfterMs: number | undefined;
  /** What the call cost, when the model ran but its answer was unusable. */
  readonly usage: ModelUsage | undefined;
  /** Moderation objected to this prompt, so another prompt may pass whatever the `kind`. */
  readonly flaggedInput: boolean;
  readonly obstacle: Obstacle | undefined;

  /** `reason` is the service's own explanation, and never holds the key. */
  constructor(
    kind: ModelFailure,
    reason: string,
    retryAfterMs?: number,
    details: { usage?: ModelUsage; flaggedInput?: boolean; obstacle?: Obstacle } = {}
  ) {
    super(reason);
    this.name = 'ModelError';
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
    this.usage = details.usage;
    this.flaggedInput = details.flaggedInput ?? false;
    this.obstacle = details.obstacle;
  }
}
