export const alerts = {
  title: 'Alerts',
  switch: 'Breaking alerts',
  switchDetail: 'Major news only, at most one an hour',
  timing:
    'While the app is closed, your phone decides when to check, so an alert can be hours late or missed. If you swipe the app away, checks may stop until you open it.',
  onlyMyTopics: 'Only my topics',
  onlyMyTopicsDetail: 'Leave out major news on other subjects',
  noTopicsDetail: 'Applies once you follow a topic',
  denied: 'Enable in system settings',
  deniedDetail: 'Notifications are turned off for Evenbrief',
  failed: 'Alerts could not be set up. Try again.',
  choice: {
    title: 'Which alerts do you want?',
    message:
      'You follow a topic, so alerts are now limited to major news about your topics. For a niche topic, that can mean none at all. You can change this in Settings.',
    everything: 'All major news',
  },
} as const;
