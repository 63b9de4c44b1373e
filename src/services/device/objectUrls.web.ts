// Holding each Blob lets a part be read without fetching the whole file.
const blobs = new Map<string, Blob>();

export function createUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, blob);
  return uri;
}

export function releaseUri(uri: string): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}

export function blobAt(uri: string): Blob {
  const blob = blobs.get(uri);
  if (!blob) {
    throw new Error(`There is no file at ${uri}.`);
  }
  return blob;
}
