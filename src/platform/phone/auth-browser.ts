import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

/** Must equal the backend's `APP_REDIRECT_URL`. */
const RETURN_URL = 'tuckaway://oauth';

/** On Android the browser's "dismiss" result can arrive this long before the deep link. */
const LATE_LINK_TIMEOUT_MS = 1000;

export async function openAuthBrowser(authorizeUrl: string): Promise<string | null> {
  let linkedUrl: string | null = null;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(RETURN_URL)) linkedUrl = url;
  });
  try {
    const result = await openAuthSessionAsync(authorizeUrl, RETURN_URL);
    if (result.type === 'success') return result.url;
    await new Promise((resolve) => setTimeout(resolve, LATE_LINK_TIMEOUT_MS));
    return linkedUrl;
  } finally {
    subscription.remove();
  }
}
