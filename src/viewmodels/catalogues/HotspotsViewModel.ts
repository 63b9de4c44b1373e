import { useMemo } from 'react';
import type { CatalogueDraft, Hotspot } from '@models/catalogues/Catalogue';
import {
  addHotspot,
  removeHotspot,
} from '@models/catalogues/CatalogueOperations';
import { listTreeRows, type TreeRow } from '@models/catalogues/CatalogueTree';
import { useNavigator, useParams } from '@navigation/hooks';
import { useOperation } from '@viewmodels/common/OperationViewModel';

interface HotspotEditor {
  rows: TreeRow[];
  /** Undefined if the item has been removed. */
  editedRow: TreeRow | undefined;
  error: string | undefined;
  addHotspot(hotspot: Hotspot): void;
  /** Removes a hotspot of the edited row. Any other row becomes the edited one. */
  pressHotspot(row: TreeRow, hotspot: Hotspot): void;
}

/** Saves each change at once. */
export function useHotspotEditor(draft: CatalogueDraft): HotspotEditor {
  const { setParams } = useNavigator();
  const { modelId, itemId } = useParams<'Hotspots'>();
  const adding = useOperation(addHotspot);
  const removal = useOperation(removeHotspot);
  const rows = useMemo(() => listTreeRows(draft), [draft]);
  const editedRow = rows.find(row => row.itemId === itemId);
  return {
    rows,
    editedRow,
    error: adding.error ?? removal.error,
    addHotspot: hotspot => adding.run({ modelId, itemId, hotspot }),
    pressHotspot(row, hotspot) {
      adding.clearError();
      if (row === editedRow) {
        removal.run({ modelId, itemId, hotspot });
      } else {
        setParams({ itemId: row.itemId });
      }
    },
  };
}
