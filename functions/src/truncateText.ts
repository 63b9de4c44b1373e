/** At most `maxLength` UTF-16 code units, the ellipsis included. Never splits a surrogate pair. */
export const truncateText = (text: string, maxLength: number): string =>
  text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
