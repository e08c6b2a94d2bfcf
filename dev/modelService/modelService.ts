import { z } from 'zod';

import { sendPage } from '../server/sendPage.ts';
import { BEHAVIOURS, failure } from './behaviours.ts';
import { answerPrompt } from './standInModel.ts';
import { STAND_IN_MODEL_NAME, TEST_KEYS } from './testKeys.ts';

import type { TestKey } from './behaviours.ts';
import type { FastifyInstance } from 'fastify';

const CALLS_KEPT = 1000;

const chatRequestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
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
      const key = request.headers.authorization?.replace(/^Bearer /i, '');
      if (calls.push({ key, body: parsed.data }) > CALLS_KEPT) calls.shift();

      const said = (role: string): string =>
        parsed.data.messages.findLast((message) => message.role === role)?.content ?? '';
      // Like a self-hosted service, it needs no key.
      const behaviour =
        behaviours.get(key ?? TEST_KEYS.valid) ?? BEHAVIOURS[TEST_KEYS.unauthorized];
      const answer = behaviour.reply(answerPrompt({ system: said('system'), user: said('user') }));
      if (!answer) return reply.hijack();
      return reply
        .code(answer.status)
        .headers(answer.headers ?? {})
        .send(answer.body);
    });

    app.get('/v1/models', () => ({
      object: 'list',
      data: [{ id: STAND_IN_MODEL_NAME, object: 'model' }],
    }));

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
