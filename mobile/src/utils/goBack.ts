import { router } from 'expo-router';

/** A screen opened by a link or an alert may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
