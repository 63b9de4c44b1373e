/** Copies of the server's data, texts and files alike. Signing out deletes it. */
export const cacheFolder = (userId: string): string => `cache/${userId}`;

/** What the user wrote and has not sent. It outlasts signing out. */
export const unsentFolder = (userId: string): string => `unsent/${userId}`;
