import { sitExam } from './exam.ts';
import { expectedTokens } from './expectedTokens.ts';

import type { Catalog } from '../../catalog/catalog.ts';
import type { RoleResult } from './exam.ts';
import type { Finding } from './finding.ts';
import type { ModelClient, ModelFailure, Obstacle } from '@evenbrief/core/model/modelClient';

/** The share of each role's cases that a model must get right. */
const PASS_MARK = 0.75;

const ADVICE: Record<ModelFailure | Obstacle, string> = {
  'invalid-key': 'Set MODEL_KEY to a key that the service accepts.',
  quota: 'Wait and check again, or raise the account’s limits.',
  timeout: 'Raise MODEL_TIMEOUT_SECONDS, or choose a faster model.',
  unavailable: 'Check that MODEL_URL is right, and that the service is up and within reach.',
  'too-large': 'Raise the model’s context length, or choose another model.',
  'bad-answer': 'Choose another model.',
  refused: 'Check MODEL_URL, which ends in /v1 or the like, and MODEL_NAME.',
  'no-credit': 'Add credit to the account, or choose a model that it has an allowance for.',
  region: 'The service does not serve this server’s country. Choose another.',
  'no-permission': 'Let MODEL_KEY use this model, or choose another key.',
  'unknown-model': 'Set MODEL_NAME to a model that the service offers.',
};

const count = (value: number): string => value.toLocaleString('en');

const hasPassed = ({ cases, misses, error }: RoleResult): boolean =>
  !error && cases - misses.length >= PASS_MARK * cases;

function describeRole({ role, cases, misses, seconds, error }: RoleResult): string[] {
  if (error) {
    return [`As ${role}: the call failed (${error.message})`, ADVICE[error.obstacle ?? error.kind]];
  }
  return [
    `As ${role}: ${cases - misses.length} of ${cases} in ${seconds.toFixed(1)} s.`,
    ...misses.map((miss) => `  It ${miss}.`),
  ];
}

export async function checkModel(model: ModelClient): Promise<Omit<Finding, 'part'>> {
  const { roles, calls, usage } = await sitExam(model);
  const lines = roles.flatMap(describeRole);
  const weak = roles.filter((role) => !role.error && !hasPassed(role)).map(({ role }) => role);
  if (roles.some(({ error }) => !error)) {
    const seconds = roles.reduce((sum, role) => sum + role.seconds, 0).toFixed(1);
    lines.push(
      `${calls} calls took ${seconds} s, with ${count(usage.inputTokens)} tokens in and ${count(usage.outputTokens)} out.`
    );
  }
  if (weak.length > 0) {
    lines.push(
      `It is under the pass mark of ${100 * PASS_MARK}% as ${new Intl.ListFormat('en-GB').format(weak)}. Set MODEL_NAME to a more capable model.`
    );
  }
  return { outcome: roles.every(hasPassed) ? 'ok' : 'failed', lines };
}

/** A low budget is the operator's choice, so it is pointed out and is no failure. */
export function describeTokens(catalog: Catalog, dailyTokens: number | undefined): string[] {
  const { inputTokens, outputTokens } = expectedTokens(catalog);
  const isOverBudget = dailyTokens !== undefined && inputTokens + outputTokens > dailyTokens;
  return [
    `Expect roughly ${count(inputTokens)} tokens in and ${count(outputTokens)} out a day, and more from a model that reasons.`,
    ...(isOverBudget
      ? [
          `MODEL_DAILY_TOKENS allows ${count(dailyTokens)}, so some news will wait. Raise it, or shorten the catalogue.`,
        ]
      : []),
  ];
}
