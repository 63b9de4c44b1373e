/** A file on this device: picked, photographed or downloaded. */
export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  size: number;
}
