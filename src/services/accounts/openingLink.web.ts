export const readOpeningLink = async (): Promise<string> =>
  window.location.href;

export function forgetOpeningLink(): void {
  window.history.replaceState(null, '', '/');
}
