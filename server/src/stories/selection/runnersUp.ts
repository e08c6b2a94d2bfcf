import { inArray, sql } from 'drizzle-orm';

import { developments } from '../../storage/schema/events.ts';

import type { Database } from '../../storage/database.ts';
import type { Development } from '../../storage/schema/events.ts';

/** Each of these leaves a place free, so the best development passed over near it is judged again. */
export async function reconsiderRunnersUp(db: Database, vacated: Development[]): Promise<void> {
  if (vacated.length === 0) return;
  const places = vacated.map(({ pool, happenedAt }) => ({ pool, at: happenedAt }));
  const { rows } = await db.execute<{ best: string[] }>(sql`
    select array(
      select id from ${developments}
      where pool = place.pool and status = 'passed-over' and task is null
        and happened_at between place.at - interval '6 hours' and place.at + interval '6 hours'
      order by score desc, id
      limit ${places.length}
    ) as best
    from json_to_recordset(${JSON.stringify(places)}) as place(pool text, at timestamptz)`);

  const chosen: string[] = [];
  for (const { best } of rows)
    chosen.push(...best.filter((id) => !chosen.includes(id)).slice(0, 1));
  if (chosen.length === 0) return;
  await db.update(developments).set({ task: 'judge' }).where(inArray(developments.id, chosen));
}
