import { useTranslation } from 'react-i18next';
import { refusalText } from '@i18n/messages';
import { isStaff } from '@models/accounts/Access';
import type { Machine } from '@models/machines/Machine';
import { cardOf, documentsByTitle } from '@models/manuals/Document';
import { listingsAt } from '@models/manuals/Listing';
import {
  isStaffOnly,
  mayReadSource,
  type SourceCard,
} from '@models/manuals/Source';
import { moduleBarrier } from '@models/plans/Entitlement';
import { useNavigator } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useCopyOf } from './CopiesViewModel';

type Listed = Pick<SourceCard, 'recordId' | 'revision' | 'title' | 'pdf'>;

export interface MachineManual extends Listed {
  id: string;
  machineId: string;
  staffOnly: boolean;
}

export interface MachineManuals extends LiveList<MachineManual> {
  /** Why this member gets no manuals for this machine, in their language. */
  barrier: string | null;
}

export function useMachineManuals(machine: Machine | null): MachineManuals {
  const { i18n } = useTranslation();
  const member = useMember();
  const organization = useOrganization();
  const code =
    machine &&
    organization &&
    moduleBarrier(member, organization, machine, 'manuals');
  const open = code ? null : machine;
  const listings = useList(
    open && !isStaff(member) ? listingsAt(open, 'document') : null,
  );
  const documents = useList(
    open && isStaff(member)
      ? documentsByTitle({ orgId: member.orgId }, { containing: open.modelId })
      : null,
  );

  const manualOf = (listed: Listed, staffOnly: boolean): MachineManual => ({
    ...listed,
    id: listed.recordId,
    machineId: open?.id ?? '',
    staffOnly,
  });
  return {
    ...(isStaff(member) ? documents : listings),
    items: [
      ...listings.items.map(listing => manualOf(listing, false)),
      ...documents.items
        .flatMap(each => (each.published ? cardOf(each, each.published) : []))
        .filter(card => mayReadSource(member, card, open))
        .map(card => manualOf(card, isStaffOnly(card))),
    ],
    barrier: code && refusalText(i18n, { code, values: {} }),
  };
}

export function useManualRow({
  id: documentId,
  machineId,
  revision,
}: MachineManual): {
  copy: 'current' | 'superseded' | null;
  open(): void;
} {
  const navigator = useNavigator();
  const copy = useCopyOf(documentId);
  return {
    copy: copy && (copy.revision < revision ? 'superseded' : 'current'),
    open: () =>
      navigator.navigate('Viewer', {
        documentId,
        machineId,
        revision: String(revision),
      }),
  };
}
