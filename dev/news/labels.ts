import { slugOf } from '../publishers/standInFeed.ts';
import { dayFiles, readEvents } from './events.ts';

import type { FictionalEvent, FictionalReport } from './events.ts';

export type Labels = Omit<FictionalEvent, 'reports'> & Pick<FictionalReport, 'turn'>;

let byTitle: Map<string, Labels> | undefined;

/** What a good editor would say of the fictional report with this title. Other news has no labels. */
export function labelsOf(title: string): Labels | undefined {
  byTitle ??= new Map(
    ['breaking.yaml', 'latest.yaml', ...dayFiles()]
      .flatMap(readEvents)
      .flatMap(({ reports, ...labels }) =>
        reports.map((report) => [slugOf(report.title), { ...labels, turn: report.turn }] as const)
      )
  );
  return byTitle.get(slugOf(title));
}
