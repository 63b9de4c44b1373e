const STORAGE_KEY = 'serialwright:hostSettings';

/**
 * Fetches the host's settings, or returns the last copy when the network is down. The service worker
 * cannot cache them, because the first request is sent before it is installed.
 */
export async function loadSettings(): Promise<unknown> {
  try {
    const response = await fetch('/settings.json');
    const settings: unknown = await response.json();
    localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
    return settings;
  } catch (error) {
    const storedSettings = localStorage.getItem(STORAGE_KEY);
    if (storedSettings === null) {
      throw error;
    }
    return JSON.parse(storedSettings);
  }
}
