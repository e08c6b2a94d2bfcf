/** Each key makes the stand-in model service behave in one way. Any other key gets a 401. */
export const TEST_KEYS = {
  valid: 'test-key-valid',
  unauthorized: 'test-key-401',
  forbidden: 'test-key-403',
  badKeyBody: 'test-key-400',
  minuteQuota: 'test-key-429-minute',
  dayQuota: 'test-key-429-day',
  noCredit: 'test-key-402',
  zeroQuota: 'test-key-429-zero',
  wrongRegion: 'test-key-403-region',
  retiredModel: 'test-key-retired-model',
  moderated: 'test-key-moderated',
  longReasoning: 'test-key-reasoning',
  streamsByDefault: 'test-key-streams',
  noSystemMessage: 'test-key-no-system',
  timeout: 'test-key-timeout',
  errorInside200: 'test-key-error-in-200',
  fencedJson: 'test-key-fenced',
  cutJson: 'test-key-cut',
  invalidJson: 'test-key-not-json',
  canned: 'test-key-canned',
} as const;

export const STAND_IN_MODEL_NAME = 'stand-in';
/** The one model that the `retiredModel` key can still use. */
export const NEWER_MODEL_NAME = 'stand-in-2';
