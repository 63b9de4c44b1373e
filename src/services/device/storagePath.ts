/** Returns the path without a closing slash. Refuses one that could leave its store. */
export function checkedPath(path: string): string {
  const trimmed = path.replace(/\/$/, '');
  if (trimmed.split('/').some(name => ['', '.', '..'].includes(name))) {
    throw new Error(`"${path}" is not a storage path.`);
  }
  return trimmed;
}
