import { isStaff } from '@models/accounts/Access';
import type { Module } from '@models/accounts/Organization';
import type { Member } from '@models/accounts/User';
import type { Machine } from '@models/machines/Machine';
import type { StoredFile } from '@models/media/StoredFile';

export type SourceKind = 'document' | 'article';

export const SOURCE_MODULES = {
  document: 'manuals',
  article: 'knowledge',
} as const satisfies Record<SourceKind, Module>;

export const EVERYONE = 'everyone';

/** Firestore's limit for an `in` filter. */
export const MAX_MODELS_PER_SOURCE = 30;

/** One revision of a document or article. */
export interface SourceRef {
  recordId: string;
  revision: number;
}

/** What is known of a source while it answers questions. */
export interface SourceCard extends SourceRef {
  orgId: string;
  kind: SourceKind;
  title: string;
  modelIds: string[];
  /** Who may read it besides staff: EVERYONE, a customer's id or machines' ids. */
  readers: string[];
  /** An article's opening words, for lists. */
  preview: string;
  /** A document's PDF. */
  pdf: { file: StoredFile; pages: number } | null;
}

export const sourceIdOf = ({ recordId, revision }: SourceRef): string =>
  `${recordId}-r${revision}`;

export function sourceRefOf(sourceId: string): SourceRef {
  const mark = sourceId.lastIndexOf('-r');
  return {
    recordId: sourceId.slice(0, mark),
    revision: Number(sourceId.slice(mark + 2)),
  };
}

/** Every value in `readers` that opens a source to this machine's operators. */
export const readersAt = ({
  id,
  customerId,
}: Pick<Machine, 'id' | 'customerId'>): string[] =>
  customerId ? [EVERYONE, customerId, id] : [EVERYONE, id];

export const isStaffOnly = ({
  readers,
}: Pick<SourceCard, 'readers'>): boolean => readers.length === 0;

/**
 * Whether a member may read a source of a machine's model. At a machine, even staff are not shown
 * what was written for other machines, as its values would be wrong there.
 */
export function mayReadSource(
  member: Pick<Member, 'role' | 'customerId'>,
  source: Pick<SourceCard, 'readers'>,
  machine: Pick<Machine, 'id' | 'customerId'> | null,
): boolean {
  if (!machine || isStaffOnly(source)) {
    return isStaff(member);
  }
  return (
    (isStaff(member) || machine.customerId === member.customerId) &&
    readersAt(machine).some(reader => source.readers.includes(reader))
  );
}
