// The file library takes plain paths, and leaves a URI's percent-escapes as they are.

export const pathOf = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriFor = (file: string): string =>
  `file://${file.split('/').map(encodeURIComponent).join('/')}`;

/** A name that someone else chose, made unable to point at another folder. */
export const diskName = (name: string): string =>
  name.replace(/[/\\]|^\.*$/g, '_');
