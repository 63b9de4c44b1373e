import { Linking } from 'react-native';

/** Excludes the sign-in provider's redirect, which has a scheme of its own. */
const SCREEN_LINK = /^(https|serialwright):/;

let isForgotten = false;
let latestLink: string | null = null;

// Navigation does not listen before sign-in, so it would miss a label that is scanned then.
Linking.addEventListener('url', ({ url }) => {
  if (SCREEN_LINK.test(url)) {
    latestLink = url;
  }
});

/** The last link that opened the app. The system keeps reporting the first for as long as the app runs. */
export const readOpeningLink = async (): Promise<string | null | undefined> =>
  latestLink ?? (isForgotten ? null : Linking.getInitialURL());

export function forgetOpeningLink(): void {
  isForgotten = true;
  latestLink = null;
}
