import { z } from 'zod';

import { sendPage } from '../server/sendPage.ts';
import { BEHAVIOURS, failure } from './behaviours.ts';
import { answerPrompt } from './standInModel.ts';
import { NEWER_MODEL_NAME, STAND_IN_MODEL_NAME, TEST_KEYS } from './testKeys.ts';

import type { ChatRequest, TestKey } from './behaviours.ts';
import type { FastifyInstance } from 'fastify';

const CALLS_KEPT = 1000;

const chatRequestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
  max_tokens: z.number().optional(),
  stream: z.boolean().optional(),
  reasoning_effort: z.string().optional(),
});

interface ModelCall {
  key: string | undefined;
  body: z.infer<typeof chatRequestSchema>;
}

export interface ModelService {
  /** The most recent well-formed calls, oldest first, whatever their answer was. */
  calls: ModelCall[];
  /** Makes `key` act like a test key from now on, as when a working key is revoked. */
  behaveAs(key: string, testKey: TestKey): void;
  routes(app: FastifyInstance): Promise<void>;
}

const keyIn = (headers: { authorization?: string }): string | undefined =>
  headers.authorization?.replace(/^Bearer /i, '');

/** With no system message, the instructions open the user's, and the data is its last paragraph. */
function promptIn({ messages }: ChatRequest): { system: string; user: string } {
  const said = (role: string): string | undefined =>
    messages.findLast((message) => message.role === role)?.content;
  const [system, user = ''] = [said('system'), said('user')];
  if (system !== undefined) return { system, user };
  const paragraphs = user.split('\n\n');
  return { system: paragraphs.slice(0, -1).join('\n\n'), user: paragraphs.at(-1) ?? '' };
}

export function createModelService(): ModelService {
  const calls: ModelCall[] = [];
  const behaviours = new Map(Object.entries(BEHAVIOURS));

  async function routes(app: FastifyInstance): Promise<void> {
    app.post('/v1/chat/completions', (request, reply) => {
      const parsed = chatRequestSchema.safeParse(request.body);
      if (!parsed.success) {
        const { status, body } = failure(400, 'invalid_request', z.prettifyError(parsed.error));
        return reply.code(status).send(body);
      }
      const key = keyIn(request.headers);
      if (calls.push({ key, body: parsed.data }) > CALLS_KEPT) calls.shift();

      // Like a self-hosted service, it needs no key.
      const behaviour =
        behaviours.get(key ?? TEST_KEYS.valid) ?? BEHAVIOURS[TEST_KEYS.unauthorized];
      const answer = behaviour.reply(answerPrompt(promptIn(parsed.data)), parsed.data);
      if (!answer) return reply.hijack();
      return reply
        .code(answer.status)
        .headers(answer.headers ?? {})
        .send(answer.body);
    });

    app.get('/v1/models', ({ headers }) => {
      const isRetired = behaviours.get(keyIn(headers) ?? '') === BEHAVIOURS[TEST_KEYS.retiredModel];
      const names = [...(isRetired ? [] : [STAND_IN_MODEL_NAME]), NEWER_MODEL_NAME];
      return { object: 'list', data: names.map((id) => ({ id, object: 'model' })) };
    });

    app.get('/keys', (_request, reply) => {
      const entries = Object.entries(BEHAVIOURS).map(
        ([key, { description }]) => `<dt><code>${key}</code></dt><dd>${description}</dd>`
      );
      return sendPage(reply, {
        site: 'Stand-in AI',
        notice: 'These keys work only with this development service.',
        title: 'Test keys',
        html: `<p>Copy one and paste it into the app.</p><dl>${entries.join('')}</dl>`,
      });
    });
  }

  return {
    calls,
    behaveAs: (key, testKey) => void behaviours.set(key, BEHAVIOURS[testKey]),
    routes,
  };
}
