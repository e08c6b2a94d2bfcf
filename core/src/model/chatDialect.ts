import type { ChatFailure } from './chatFailure.ts';
import type { ModelRequest } from './modelClient.ts';

const TEMPERATURE = 0.2;

const ABOUT_FORMAT =
  /response[ _]?(format|schema|mime)|json[ _](schema|object|mode)|structured[ _-]output|grammar|requested parameters/i;
const ABOUT_SET_UP = /\bmodel|location|region|country|FAILED_PRECONDITION/i;

/** The optional parts of the protocol that a service accepts. */
export interface Dialect {
  format: 'json_schema' | 'json_object' | 'none';
  tokenLimit: 'max_tokens' | 'max_completion_tokens';
  temperature: boolean;
}

export const FULLEST_DIALECT: Dialect = {
  format: 'json_schema',
  tokenLimit: 'max_tokens',
  temperature: true,
};

function responseFormat({ jsonSchema }: ModelRequest, { format }: Dialect): object | undefined {
  if (!jsonSchema || format === 'none') return undefined;
  if (format === 'json_object') return { type: format };
  return { type: format, json_schema: { ...jsonSchema, strict: true } };
}

export function writePayload(model: string, request: ModelRequest, dialect: Dialect): object {
  // json_object is refused unless the prompt says "JSON".
  const system =
    request.jsonSchema && dialect.format !== 'json_schema' && !/json/i.test(request.system)
      ? `${request.system}\nAnswer in JSON that fits this schema: ${JSON.stringify(request.jsonSchema.schema)}`
      : request.system;
  return {
    model,
    messages: [
      { role: 'system', content: system },
      { role: 'user', content: request.user },
    ],
    [dialect.tokenLimit]: request.maxTokens,
    temperature: dialect.temperature ? TEMPERATURE : undefined,
    response_format: responseFormat(request, dialect),
  };
}

/** The dialect to try after `failure`, or undefined when asking differently would not help. */
export function plainerDialect(
  dialect: Dialect,
  request: ModelRequest,
  { status, text, error }: ChatFailure
): Dialect | undefined {
  if (error.kind !== 'refused' && status !== 500 && status !== 501) return undefined;
  if (dialect.tokenLimit === 'max_tokens' && /max_(completion_)?tokens/.test(text)) {
    return { ...dialect, tokenLimit: 'max_completion_tokens' };
  }
  if (dialect.temperature && /temperature/i.test(text)) return { ...dialect, temperature: false };

  if (!responseFormat(request, dialect)) return undefined;
  const unexplained = (status === 400 || status === 422) && !ABOUT_SET_UP.test(text);
  if (!unexplained && !ABOUT_FORMAT.test(text)) return undefined;
  return { ...dialect, format: dialect.format === 'json_schema' ? 'json_object' : 'none' };
}
