import { Linking } from 'react-native';

let isForgotten = false;

/** The link that started the app. The system keeps reporting it for as long as the app runs. */
export const readOpeningLink = async (): Promise<string | null | undefined> =>
  isForgotten ? null : Linking.getInitialURL();

export function forgetOpeningLink(): void {
  isForgotten = true;
}
