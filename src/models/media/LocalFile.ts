/** A file on this device: picked, photographed or downloaded. */
export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  size: number;
}

/** With its dot, or empty. iOS shows and shares a file by its extension. */
export const extensionOf = (name: string): string =>
  /\.[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';
