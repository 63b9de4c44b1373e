import { useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { isStaff } from '@models/accounts/Access';
import { Refusal } from '@models/common/Refusal';
import { putLine } from '@models/orders/Cart';
import { ORDER_LIMITS } from '@models/orders/Order';
import type { PartOffer } from '@models/parts/Part';
import { findPartOffer } from '@models/parts/PartOperations';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { useStoredCart } from './StoredCartViewModel';

interface AddPart {
  isCartFull: boolean;
  /** Staff search all parts. A customer enters a whole part number. */
  canSearch: boolean;
  isDialogOpen: boolean;
  openDialog(): void;
  closeDialog(): void;
  addOffer(offer: PartOffer): void;
  lookup: Task<[number: string], void>;
}

export function useAddPart(machineId: string): AddPart {
  const { api } = useServices();
  const member = useMember();
  const { cart, updateCart } = useStoredCart(machineId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function addOffer(offer: PartOffer): void {
    updateCart(current => putLine(current, offer));
    setIsDialogOpen(false);
  }
  const lookup = useTask(async (number: string) => {
    const offer = await api.call(findPartOffer, { machineId, number });
    if (!offer) {
      throw new Refusal('unknownPartNumber', { number });
    }
    addOffer(offer);
  });

  return {
    isCartFull: cart?.lines.length === ORDER_LIMITS.lineCount,
    canSearch: isStaff(member),
    isDialogOpen,
    openDialog: () => setIsDialogOpen(true),
    closeDialog() {
      setIsDialogOpen(false);
      lookup.clearError();
    },
    addOffer,
    lookup,
  };
}
