/** A record that people pick by its name, which is unique in the organisation. */
export interface Named {
  id: string;
  orgId: string;
  name: string;
  /** For sorting, searching and telling duplicates. */
  nameKey: string;
}

/** A named record that can be deleted while nothing refers to it. */
export interface Referenced extends Named {
  /** Random, and renewed by each new reference, so that a racing deletion conflicts with it. */
  referenceToken?: string;
}

export const nameKeyOf = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
