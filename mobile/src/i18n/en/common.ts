import type { Category } from '@evenbrief/core/contract/categories';

export const common = {
  appName: 'Evenbrief',
  back: 'Back',
  cancel: 'Cancel',
  retry: 'Retry',
  undo: 'Undo',
  remove: 'Remove',
  search: 'Search',
  clear: 'Clear',
  loading: 'Loading',
  dismissMessage: 'Dismiss message',
} as const;

export const categories = {
  politics: 'Politics',
  conflict: 'Conflict',
  crime: 'Crime',
  disaster: 'Disaster',
  business: 'Business',
  technology: 'Technology',
  science: 'Science',
  health: 'Health',
  environment: 'Environment',
  society: 'Society',
  sports: 'Sports',
  entertainment: 'Entertainment',
  celebrity: 'Celebrity',
  opinion: 'Opinion',
} as const satisfies Record<Category, string>;
