/* global http */

// What `npm run dev:break` does. Maestro runs this on the computer, not on the phone.
http.post('http://127.0.0.1:3100/break', {
  headers: { 'Content-Type': 'application/json' },
  body: '{}',
});
