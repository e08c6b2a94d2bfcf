import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from './settings.ts';

const DATABASE_URL = 'postgres://reader:secret@localhost/news';

test('spacing, case and blank values make no difference', () => {
  assert.deepEqual(
    readSettings({ DATABASE_URL, ROLE: ' API ', PORT: '', TRUST_PROXY: 'Loopback , 192.0.2.0/24' }),
    readSettings({ DATABASE_URL, ROLE: 'api', TRUST_PROXY: 'loopback,192.0.2.0/24' })
  );
});

test('a bad setting gets one line that names it and does not repeat its value', () => {
  const mistakes = {
    DATABASE_URL: 'mysql://reader:secret@localhost',
    PORT: 'secret',
    ROLE: 'secret',
    MODEL_URL: 'secret:8080',
    TRUST_PROXY: '1',
    FEED_POLL_SECONDS: '0.5',
  };
  for (const [name, value] of Object.entries(mistakes)) {
    assert.throws(() => readSettings({ DATABASE_URL, [name]: value }), {
      message: new RegExp(`^${name} must (?!.*secret).*$`),
    });
  }
  assert.throws(() => readSettings({}), /DATABASE_URL is not set/);
});
