/** A record that people pick by its name, which is unique in the organisation. */
export interface Named {
  id: string;
  orgId: string;
  name: string;
  /** For sorting, searching and telling duplicates. */
  nameKey: string;
}

export const nameKeyOf = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
