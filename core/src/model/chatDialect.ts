import type { ChatFailure } from './chatFailure.ts';
import type { ModelRequest } from './modelClient.ts';
import type { LanguageModelV4CallOptions, LanguageModelV4Message } from '@ai-sdk/provider';

const TEMPERATURE = 0.2;

/** The library copies the options under this name into the request's body. */
export const PROVIDER_NAME = 'service';

/**
 * The optional parts of the protocol, each with the words by which a refusal names it. After a
 * refusal that names none, they are given up in this order.
 */
const PARTS = {
  lowEffort: /reasoning|thinking/i,
  jsonSchema:
    /response.?(format|schema|mime)|json.(schema|mode)|structured.output|grammar|requested parameters/i,
  jsonMode: /response.?(format|mime)|json.(object|mode)|requested parameters/i,
  systemRole: /\bsystem\b|developer instruction|roles must alternate/i,
  temperature: /temperature/i,
  maxTokensField: /max_completion_tokens/i,
};

type Part = keyof typeof PARTS;

/** The optional parts that a service is not known to refuse. */
export type Dialect = readonly Part[];

export const FULLEST_DIALECT = Object.keys(PARTS) as Dialect;

/** Services that refuse these always say so, and guessing would only spend calls. */
const ALWAYS_NAMED: Dialect = ['temperature', 'maxTokensField'];

function messages(request: ModelRequest, dialect: Dialect): LanguageModelV4Message[] {
  // JSON mode is refused unless the prompt says "JSON".
  const system =
    request.jsonSchema && !dialect.includes('jsonSchema') && !/json/i.test(request.system)
      ? `${request.system}\nAnswer in JSON that fits this schema: ${JSON.stringify(request.jsonSchema.schema)}`
      : request.system;
  const fromUser = (text: string): LanguageModelV4Message => ({
    role: 'user',
    content: [{ type: 'text', text }],
  });
  return dialect.includes('systemRole')
    ? [{ role: 'system', content: system }, fromUser(request.user)]
    : [fromUser(`${system}\n\n${request.user}`)];
}

function responseFormat(
  { jsonSchema }: ModelRequest,
  dialect: Dialect
): LanguageModelV4CallOptions['responseFormat'] {
  if (!jsonSchema) return undefined;
  if (dialect.includes('jsonSchema')) return { type: 'json', ...jsonSchema };
  return dialect.includes('jsonMode') ? { type: 'json' } : undefined;
}

export function callOptions(
  request: ModelRequest,
  dialect: Dialect,
  tokenLimit: number
): LanguageModelV4CallOptions {
  const hasMaxTokens = dialect.includes('maxTokensField');
  return {
    prompt: messages(request, dialect),
    responseFormat: responseFormat(request, dialect),
    maxOutputTokens: hasMaxTokens ? tokenLimit : undefined,
    temperature: dialect.includes('temperature') ? TEMPERATURE : undefined,
    reasoning: dialect.includes('lowEffort') ? 'low' : undefined,
    providerOptions: {
      // Some services stream unless they are told not to.
      [PROVIDER_NAME]: {
        stream: false,
        max_completion_tokens: hasMaxTokens ? undefined : tokenLimit,
      },
    },
  };
}

/** The dialect to try after `failure`, or undefined when asking differently would not help. */
export function plainerDialect(
  dialect: Dialect,
  request: ModelRequest,
  { status, text, error }: ChatFailure
): Dialect | undefined {
  // Self-hosted services answer 500 when a model's chat template refuses a role.
  const isRefusal = error.kind === 'refused' || status === 500 || status === 501;
  if (!isRefusal || error.obstacle) return undefined;

  const sent = dialect.filter((part) => request.jsonSchema || !part.startsWith('json'));
  const mayGuess = status === 400 || status === 422;
  const blamed =
    sent.find((part) => PARTS[part].test(text)) ??
    sent.find((part) => mayGuess && !ALWAYS_NAMED.includes(part));
  return blamed && dialect.filter((part) => part !== blamed);
}
