export const DEVICE_ID_HEADER = 'x-device-id';

/** ISO 3166's code for "no country": the world edition, and a locale without a region. */
export const WORLD = 'ZZ';

export const ALERT_COLLAPSE_KEY = 'breaking';

/** The error code that tells a device to send its profile again. */
export const PROFILE_MISSING = 'profile_missing';
