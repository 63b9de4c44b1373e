const LABEL_LINK =
  /^(?:https?:\/\/[^/]+|serialwright:\/)\/machines\/([0-9a-f-]{36})(?:[/?#]|$)/;

/** The address of the Machine screen. Printed labels depend on it, so it must not change. */
export const buildLabelLink = (appUrl: string, machineId: string): string =>
  `${appUrl.replace(/\/$/, '')}/machines/${machineId}`;

/** Returns the machine id. The host is ignored, so that the scanner still reads labels after a move. */
export const parseLabelLink = (text: string): string | null =>
  LABEL_LINK.exec(text.trim())?.[1] ?? null;
