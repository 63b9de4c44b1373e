import type { Member, Profile } from './User';

export type Audience = 'everyone' | 'staff';

/** The fields that decide who reads a record. firestore.rules checks the same ones. */
export interface Scoped {
  orgId: string;
  customerId?: string | null;
  audience?: Audience;
}

export const isStaff = ({ role }: Pick<Member | Profile, 'role'>): boolean =>
  role !== 'customer';

export function maySee(member: Member, record: Scoped): boolean {
  return (
    record.orgId === member.orgId &&
    (isStaff(member) ||
      (record.customerId === member.customerId && record.audience !== 'staff'))
  );
}

/** The filters that hold a query to what `maySee` allows; rules refuse a query without them. */
export function scopeOf(member: Member): Scoped {
  return isStaff(member)
    ? { orgId: member.orgId }
    : {
        orgId: member.orgId,
        customerId: member.customerId,
        audience: 'everyone',
      };
}
