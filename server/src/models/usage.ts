import { DAY_MS } from '@evenbrief/core/contract/time';
import { eq, sql } from 'drizzle-orm';

import { modelUsage } from '../storage/schema/modelState.ts';

import type { Clocked, Context } from '../services.ts';

export type Usage = Omit<typeof modelUsage.$inferSelect, 'day'>;

/** The share of a day's tokens that may go on any news, however early in the day. */
const HEAD_START = 0.2;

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

async function usageToday(context: Clocked): Promise<Usage> {
  const [usage] = await context.db
    .select()
    .from(modelUsage)
    .where(eq(modelUsage.day, today(context)));
  return usage ?? NO_USAGE;
}

/** `tight`: the day's tokens are going faster than its hours, so only well reported news is paid for. */
export async function budgetState(
  context: Clocked & Pick<Context, 'settings'>
): Promise<'open' | 'tight' | 'spent'> {
  const allowed = context.settings.MODEL_DAILY_TOKENS;
  if (!allowed) return 'open';
  const { inputTokens, outputTokens } = await usageToday(context);
  const shareUsed = (inputTokens + outputTokens) / allowed;
  if (shareUsed >= 1) return 'spent';
  const shareOfDay = (context.now().getTime() % DAY_MS) / DAY_MS;
  return shareUsed > Math.max(HEAD_START, shareOfDay) ? 'tight' : 'open';
}
