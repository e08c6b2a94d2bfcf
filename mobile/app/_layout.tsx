export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
export { RootLayout as default } from '@/screens/RootLayout';

// A story opened by an alert or a link has the Timeline beneath it.
export const unstable_settings = { anchor: 'index' };
