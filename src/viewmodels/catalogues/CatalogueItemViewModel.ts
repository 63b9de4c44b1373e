import { useState } from 'react';
import type { CatalogueDraft, DraftItem } from '@models/catalogues/Catalogue';
import {
  fittedQuantitySchema,
  matchCatalogueItem,
  removeCatalogueItem,
  setItemQuantity,
} from '@models/catalogues/CatalogueOperations';
import { createCountTextSchema } from '@models/parts/Part';
import { useNavigator } from '@navigation/hooks';
import { useOperation } from '@viewmodels/common/OperationViewModel';

export interface ItemFormProps {
  draft: CatalogueDraft;
  item: DraftItem;
  onClose(): void;
}

interface ItemForm {
  busy: boolean;
  error: string | undefined;
  save(): void;
}

interface MatchForm extends ItemForm {
  partId: string | null;
  setPartId(partId: string | null): void;
  isHidden: boolean;
  setIsHidden(isHidden: boolean): void;
}

/** Starts with the suggestion, so that saving accepts it. */
export function useMatchForm({
  draft: { modelId },
  item,
  onClose,
}: ItemFormProps): MatchForm {
  const { run, busy, error } = useOperation(matchCatalogueItem);
  const [partId, setPartId] = useState(
    (item.part ?? item.suggestion)?.id ?? null,
  );
  const [isHidden, setIsHidden] = useState(item.isHidden);
  return {
    busy,
    error,
    partId,
    setPartId,
    isHidden,
    setIsHidden,
    async save() {
      if ((await run({ modelId, itemId: item.id, partId, isHidden })).ok) {
        onClose();
      }
    },
  };
}

interface ManualItemForm extends ItemForm {
  quantityText: string;
  setQuantityText(text: string): void;
  isValid: boolean;
  remove(): void;
  /** Saves first. Null unless the catalogue has a picture. */
  openHotspots: (() => void) | null;
}

const quantityTextSchema = createCountTextSchema(fittedQuantitySchema);

export function useManualItemForm({
  draft,
  item,
  onClose,
}: ItemFormProps): ManualItemForm {
  const { navigate } = useNavigator();
  const saving = useOperation(setItemQuantity);
  const removal = useOperation(removeCatalogueItem);
  const ids = { modelId: draft.modelId, itemId: item.id };
  const storedQuantity = draft.nodes.find(
    node => node.itemId === item.id,
  )?.quantity;
  const [quantityText, setQuantityText] = useState(String(storedQuantity));
  const quantity = quantityTextSchema.safeParse(quantityText).data;

  async function save(): Promise<boolean> {
    const isSaved =
      quantity !== undefined &&
      (quantity === storedQuantity ||
        (await saving.run({ ...ids, quantity })).ok);
    if (isSaved) {
      onClose();
    }
    return isSaved;
  }

  async function openHotspots(): Promise<void> {
    if (await save()) {
      navigate('Hotspots', ids);
    }
  }

  return {
    busy: saving.busy || removal.busy,
    error: saving.error ?? removal.error,
    quantityText,
    setQuantityText,
    isValid: quantity !== undefined,
    save,
    async remove() {
      if ((await removal.run(ids)).ok) {
        onClose();
      }
    },
    openHotspots: draft.view?.kind === 'picture' ? openHotspots : null,
  };
}
