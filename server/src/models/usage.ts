import { eq, sql } from 'drizzle-orm';

import { modelUsage } from '../storage/schema/modelState.ts';

import type { Context } from '../services.ts';

type Clocked = Pick<Context, 'db' | 'now'>;
export type Usage = Omit<typeof modelUsage.$inferSelect, 'day'>;

const NO_USAGE: Usage = { articles: 0, calls: 0, failedCalls: 0, inputTokens: 0, outputTokens: 0 };

const today = ({ now }: Clocked): string => now().toISOString().slice(0, 10);

export async function addUsage(context: Clocked, added: Partial<Usage>): Promise<void> {
  const sums = Object.entries(added).map(([name, amount]) => [
    name,
    sql`${modelUsage[name as keyof Usage]} + ${amount}`,
  ]);
  await context.db
    .insert(modelUsage)
    .values({ day: today(context), ...added })
    .onConflictDoUpdate({ target: modelUsage.day, set: Object.fromEntries(sums) });
}

export async function usageToday(context: Clocked): Promise<Usage> {
  const [usage] = await context.db
    .select()
    .from(modelUsage)
    .where(eq(modelUsage.day, today(context)));
  return usage ?? NO_USAGE;
}

export function isBudgetSpent(
  usage: Usage,
  { MODEL_DAILY_TOKENS = Infinity }: Context['settings']
): boolean {
  return usage.inputTokens + usage.outputTokens >= MODEL_DAILY_TOKENS;
}
