import { ALERT_COLLAPSE_KEY } from '@evenbrief/core/contract/protocol';
import { addDays, DAY_MS } from '@evenbrief/core/contract/time';

import { sampleBrief } from '../testing/sampleBrief.ts';
import { sampleStory } from '../testing/sampleStory.ts';
import answers from './answers.json' with { type: 'json' };

import type { Alert } from '@evenbrief/core/contract/alert';
import type { Brief } from '@evenbrief/core/contract/brief';
import type { Headline, Place } from '@evenbrief/core/contract/places';
import type { Health, Publishers } from '@evenbrief/core/contract/status';
import type { Story } from '@evenbrief/core/contract/story';

interface FixedAnswers {
  /** Newest first. */
  stories: Story[];
  briefs(today: string): Brief[];
  headlines: Headline[];
  cities: Place[];
  publishers: Publishers;
  alert: Alert;
  health: Health;
}

/** Fills out answers.json and dates it from `now`, since the app shows only recent days. */
export function fixedAnswers(now: Date): FixedAnswers {
  const before = (days: number): string => new Date(now.getTime() - days * DAY_MS).toISOString();
  const stories = answers.stories.map(({ daysAgo, national, ...story }) =>
    sampleStory({
      ...story,
      scope: national ? 'national' : 'global',
      country: national ?? null,
      publishedAt: before(daysAgo),
    })
  );
  return {
    stories,
    briefs: (today) =>
      answers.briefsDaysAgo.map((daysAgo) =>
        sampleBrief({
          id: `fixed-${daysAgo}`,
          date: addDays(today, -daysAgo),
          stories: stories.filter((story) => story.publishedAt === before(daysAgo)),
        })
      ),
    headlines: answers.headlines.map((headline) => ({ ...headline, publishedAt: before(0) })),
    cities: answers.cities,
    publishers: answers.coverage,
    alert: { ...answers.alert, collapseKey: ALERT_COLLAPSE_KEY, sentAt: before(0) },
    health: { status: 'ok', lastIngestAt: before(0), idle: true, problems: [] },
  };
}
