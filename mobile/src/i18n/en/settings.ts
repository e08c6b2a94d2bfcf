export const settings = {
  title: 'Settings',
  close: 'Close settings',
  none: 'None',
  banner: {
    title: 'Personalize your feed',
    message: 'Choose coverage, cities, topics and mutes.',
    dismiss: 'Dismiss banner',
  },
  coverage: {
    title: 'Coverage',
    global: 'Global',
    national: 'National',
    both: 'Both',
    noCountry: 'Choose a country to get its national news.',
    uncovered: 'There is no national news for %{country} yet, so you get world news.',
    brief: 'The %{country} edition of the daily brief includes the top world news.',
  },
  feed: {
    title: 'Your feed',
    cities: 'Cities',
    topics: 'Topics',
    key: 'AI Key',
    footer: 'Cities and topics run on your own free AI key. Everything else works without one.',
  },
  reading: {
    title: 'Reading',
    headlinesOnly: 'Headlines only',
    headlinesOnlyDetail: 'Facts stay one tap away',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  storage: {
    unread:
      'Your saved settings couldn’t be read, so changes won’t be kept. Restart or update Evenbrief, or reset it in Settings.',
    unsaved: 'Your settings couldn’t be saved. Free some space on this phone.',
  },
  reset: {
    label: 'Reset identifier',
    footer:
      'There is no account. Your choices are tied to a random identifier ending in %{ending}.',
    title: 'Reset identifier?',
    message:
      'This deletes your settings, cities, topics, mutes, AI key and saved news from this phone, and your profile from our server. It cannot be undone.',
    confirm: 'Reset',
    done: 'Reset done. You have a new identifier.',
    failed: 'Some data could not be deleted from this phone.',
  },
  country: {
    title: 'Country',
    notChosen: 'Not chosen',
    search: 'Search countries',
    current: 'Your country',
    covered: 'National and world news',
    uncovered: 'World news only',
    all: 'All countries',
    noMatch: 'No country found',
    noMatchHint: 'Check the spelling, or try its two-letter code.',
  },
} as const;
