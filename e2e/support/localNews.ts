import { insertArticles } from '@evenbrief/dev/testing/insertArticles';

import type { Backend } from './backend.ts';

export const LIBRARY = {
  title: 'Leeds opens a library in Armley',
  text: 'A public library opened in Leeds on Monday. The building holds 40,000 books and cost £6 million.',
  publisher: 'Aire Valley Post',
  publisherCountry: 'GB',
  url: 'https://aire.example/library',
};
export const HIVES = {
  title: 'Beekeeping course doubles its intake',
  text: 'Alder College enrolled 84 students in its beekeeping course. The college bought 30 hives in March.',
};

/** One article on Leeds, one on beekeeping, and one story of world news. */
export async function storeLocalNews(backend: Backend): Promise<void> {
  await backend.db.execute('delete from articles');
  await insertArticles(backend.db, [LIBRARY, HIVES]);
  await backend.publish();
}
