export const timeline = {
  today: 'Today',
  yesterday: 'Yesterday',
  timeYesterday: '%{time} yesterday',
  timeOnDate: '%{date}, %{time}',
  openSearch: 'Search',
  openSettings: 'Settings',
  backToTimeline: 'See the latest news',
  failedToast: 'Couldn’t get the news.',
  arrivals: { one: '1 new story', other: '%{count} new stories' },
  updates: { one: '1 story has changed', other: '%{count} stories have changed' },
  chips: {
    label: 'Stories to show',
    all: 'All',
    global: 'Global',
    national: 'National',
    local: 'Local',
    topic: 'Topics',
  },
  status: {
    spoken: '%{status}. Refresh',
    updated: 'Updated %{time}',
    checking: 'Checking…',
    unknown: 'Check for news',
    delayed: 'Updates delayed',
    retrying: 'Still trying…',
    failed: 'Couldn’t update',
  },
  offline: { title: 'Offline', message: 'Showing what’s saved' },
  delayed: {
    since: 'News is held up on our side, so recent stories may be missing. Last updated %{time}.',
    fromStart: 'News is held up on our side, so recent stories may be missing.',
  },
  withdrawal: {
    message: 'Correction: the %{category} story from %{time} that you read has been withdrawn.',
    dismiss: 'Got it',
  },
  uncovered: {
    country: 'There’s no national coverage for %{country} yet, so you’re seeing world news.',
    noCountry: 'You’re seeing world news. Choose a country in Settings to add national news.',
  },
  caughtUp: {
    title: 'You’re caught up',
    today: {
      one: 'That’s today’s one story so far.',
      other: 'That’s all %{count} of today’s stories so far.',
    },
    nothingToday: 'Nothing to report yet today.',
    lastVisit: 'The stories below were here on your last visit.',
    unsureTitle: 'There may be more',
    unsure: 'Newer stories can’t get through right now.',
  },
  end: {
    reached: 'That’s everything. Stories are kept for %{days} days.',
    offline: 'That’s all that’s saved on this phone. Older days need a connection.',
    failed: 'Older days couldn’t be loaded.',
    load: 'Load older days',
  },
  empty: {
    offline: {
      title: 'Nothing saved yet',
      message:
        'The news will load as soon as you’re connected, and a week of it stays on this phone.',
    },
    retrying: {
      title: 'This is taking a while',
      message: 'The server hasn’t answered yet. Evenbrief will keep trying.',
    },
    failed: {
      title: 'The news didn’t load',
      message: 'The server isn’t answering. Check your connection, or try again in a moment.',
    },
    globalOff: {
      title: 'World news is off',
      message: 'Your coverage is set to National. Choose Global or Both to see it here.',
    },
    nationalOff: {
      title: 'National news is off',
      message: 'Your coverage is set to Global. Choose National or Both to see it here.',
    },
    uncovered: {
      title: 'No national news',
      message: 'Choose one of the countries that Evenbrief covers to see its news here.',
    },
    muted: {
      title: 'No stories to show',
      message: 'Your mutes may be hiding them. Unmute something to see more.',
    },
    quiet: {
      title: 'No stories yet',
      message: 'They appear here as soon as publishers’ reports have been summarized.',
    },
    tryAgain: 'Try again',
    checkAgain: 'Check again',
    changeCoverage: 'Change coverage',
    chooseCountry: 'Choose a country',
    reviewMutes: 'Review mutes',
  },
  card: {
    hint: 'Opens the facts and their sources',
    sources: { one: '1 source', other: '%{count} sources' },
    read: 'Read',
    corrected: 'Corrected',
    newFacts: { one: '1 new fact', other: '%{count} new facts' },
  },
  search: {
    title: 'Search',
    field: 'Search saved stories',
    found: { one: '1 story', other: '%{count} stories' },
    startTitle: 'Find a story',
    start:
      'Search the days saved on this phone by name, place or publisher. What you type stays here.',
    noneTitle: 'No matches',
    none: 'No saved story has all of those words. Try fewer, or check the spelling.',
  },
  notFound: { title: 'Nothing here', message: 'That link doesn’t lead anywhere in Evenbrief.' },
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your settings and saved stories are safe.',
  },
} as const;
