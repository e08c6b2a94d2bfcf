export const about = {
  title: 'About',
  entry: 'About Evenbrief',
  promise: 'Only what happened, with the source passage behind every fact.',
  version: 'Version %{version}',
  method: {
    title: 'How stories are made',
    gather: {
      title: 'Publishers report',
      text: 'We read what established publishers put in their feeds, around the clock. Opinion, reviews, advertising and live blogs are left out.',
    },
    write: {
      title: 'AI writes the story',
      text: 'An AI model turns the reports of one event into a headline and two to four facts. No person reads them first. The daily brief is spoken by a synthetic voice.',
    },
    match: {
      title: 'Each fact needs a passage',
      text: 'Software looks for the words in a source that support each fact, and drops the fact if it finds none. Tap any fact to read its passage.',
    },
    caution:
      'A passage shows what a publisher reported, not that it is true. Publishers, the model and our checks can all be wrong, so open the source when it matters.',
  },
  publishers: {
    title: 'Where the news comes from',
    footer: 'The reporting belongs to its publishers, and every story links to it.',
  },
  privacy: {
    title: 'What leaves your phone',
    server: {
      title: 'To our server',
      text: 'A random identifier with your settings, mutes and time zone. City and topic names are sent to find headlines and are not stored. Your topics are kept only while they narrow your alerts. A mistake that you report is stored without your identifier. Opening a thread asks for its stories, and is not recorded. Which threads you follow stays on this phone.',
    },
    model: {
      title: 'To your AI service',
      text: 'If you add a key: that key, your cities and topics, and their headlines. The key never goes to our server.',
    },
    nobody: {
      title: 'To nobody else',
      text: 'There are no accounts, ads or analytics. A publisher sees your visit only when you open its article.',
    },
  },
  operator: {
    title: 'Who runs this service',
    contact: 'Contact us',
    privacy: 'Privacy policy',
    failed: 'No app on this phone could open %{address}.',
  },
  credits: {
    title: 'Credits',
    geonames: { name: 'GeoNames', use: 'City data, adapted from geonames.org. CC BY 4.0.' },
    kokoro: { name: 'Kokoro', use: 'The voice of the daily brief, by hexgrad. Apache 2.0.' },
    montserrat: {
      name: 'Montserrat',
      use: 'Typeface by the Montserrat Project Authors. SIL Open Font License 1.1.',
    },
    lucide: { name: 'Lucide', use: 'Icons by the Lucide contributors. ISC License.' },
  },
} as const;
