import { router } from 'expo-router';

/** A route that a link opened may have nothing behind it; it then gives way to Today. */
export function closePage() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
