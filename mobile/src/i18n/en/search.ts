export const search = {
  title: 'Search',
  field: 'Search saved stories',
  found: { one: '1 story', other: '%{count} stories' },
  reach: 'Looking back to %{date}',
  reachToday: 'Looking at today only',
  start: {
    title: 'Find a story',
    message:
      'Search the days saved on this phone by name, place, figure or publisher. What you type stays here.',
  },
  none: {
    title: 'No matches',
    message:
      'No saved story has all of those words. Try fewer, or scroll further down the timeline to search older days too.',
  },
  muted: { title: 'Hidden by your mutes', message: 'Every story that matches is muted.' },
  unsaved: {
    title: 'Nothing to search yet',
    message: 'Stories can be searched once the timeline has loaded them.',
  },
  reviewMutes: 'Review mutes',
} as const;
