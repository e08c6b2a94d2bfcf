import { countrySchema, typedTextSchema } from '@evenbrief/core/contract/fields';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { citiesSchema, headlinesSchema } from '@evenbrief/core/contract/places';
import { z } from 'zod';

import { catalogFeeds } from '../catalog/catalog.ts';
import { createMutesLookup } from '../http/readers.ts';
import { loadGazetteer, regionLabel } from './cities/gazetteer.ts';
import { locateFeeds } from './cities/localFeeds.ts';
import { nameKey } from './cities/placeNames.ts';
import { searchTowns } from './cities/searchTowns.ts';
import { chooseHeadlines } from './headlines/chooseHeadlines.ts';
import { cityMeantBy, createCityNews } from './headlines/cityNews.ts';
import { topicNews } from './headlines/topicNews.ts';

import type { Api } from '../http/route.ts';
import type { Context } from '../services.ts';
import type { Gazetteer } from './cities/gazetteer.ts';
import type { FeedPlace } from './cities/localFeeds.ts';
import type { Candidate } from './headlines/recentNews.ts';
import type { Place } from '@evenbrief/core/contract/places';

const MAX_CITIES = 20;

const textSchema = typedTextSchema(0, LIMITS.queryMaxLength).default('');

interface Places {
  gazetteer: Gazetteer;
  feeds: FeedPlace[];
  cityNews: ReturnType<typeof createCityNews>;
}

function findCities({ gazetteer, feeds }: Places, query: string): Place[] {
  const cities = new Map<string, Place>();
  for (const town of searchTowns(gazetteer, query)) {
    const { name, country, lat, lon } = town;
    const region = regionLabel(gazetteer, town);
    const hasLocalFeed = feeds.some((feed) => feed.town === town);
    // GeoNames lists a few places twice.
    const label = [name, region, country].join('\n');
    if (!cities.has(label)) cities.set(label, { name, region, country, lat, lon, hasLocalFeed });
    if (cities.size === MAX_CITIES) break;
  }
  return [...cities.values()];
}

export async function registerPlaceRoutes(api: Api, context: Context): Promise<void> {
  const feedCities = new Set(
    catalogFeeds(context.catalog).map(({ city }) => city && nameKey(city))
  );
  const mutesOf = createMutesLookup(context.db);
  let places: Places | undefined;
  async function loadPlaces(): Promise<Places> {
    const gazetteer = await loadGazetteer();
    if (!places) {
      const feeds = locateFeeds(gazetteer, context.catalog);
      places = { gazetteer, feeds, cityNews: createCityNews(context, gazetteer, feeds) };
    }
    return places;
  }

  /** A topic such as "Duluth" also gets that city's news, which often leaves it unnamed. */
  async function newsOn(topic: string): Promise<Candidate[]> {
    const matches = await topicNews(context, topic);
    if (!topic.includes(',') && !feedCities.has(nameKey(topic))) return matches;
    const { gazetteer, feeds, cityNews } = await loadPlaces();
    const city = cityMeantBy(topic, gazetteer, feeds);
    return [...((city && (await cityNews(city))) ?? []), ...matches];
  }

  api.get(
    '/cities',
    {
      schema: {
        summary: 'Places of 5,000 people or more, best match first',
        description: 'Place data © GeoNames (geonames.org), under CC BY 4.0.',
        querystring: z.object({ q: textSchema }),
        response: { 200: citiesSchema },
      },
    },
    async ({ query }) => ({ cities: query.q ? findCities(await loadPlaces(), query.q) : [] })
  );

  api.get(
    '/headlines',
    {
      schema: {
        summary: 'Recent news on a topic or, with a region or country, from a city',
        querystring: z.object({
          q: textSchema,
          region: textSchema,
          country: countrySchema.optional(),
        }),
        response: { 200: headlinesSchema },
      },
    },
    async ({ query: { q, region, country }, reader }) => {
      if (!q) return { headlines: [], mutedCount: 0 };
      const ofCity =
        region || country
          ? await (await loadPlaces()).cityNews({ name: q, region, country })
          : undefined;
      const candidates = ofCity ?? (await newsOn(q));
      const { filter } = await mutesOf(reader);
      return chooseHeadlines(candidates, filter, context.now());
    }
  );
}
