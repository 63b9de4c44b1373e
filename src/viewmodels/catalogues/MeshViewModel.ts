import {
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { partition } from 'es-toolkit';
import { useServices, useUserSession } from '@context/ServicesContext';
import { describeRow, type TreeRow } from '@models/catalogues/CatalogueTree';
import type {
  MeshCommand,
  MeshHotspot,
  MeshReport,
} from '@models/catalogues/MeshViewerMessages';
import {
  partBounds,
  partCount,
  type StoredFile,
} from '@models/media/StoredFile';
import { loadMeshPage } from '@services/catalogues/meshPage';
import type { CatalogueTree } from './CatalogueTreeViewModel';

interface MeshBridge {
  html: string | null;
  pageRef: RefObject<{ post(text: string): void } | null>;
  phase: 'loading' | 'drawn' | 'notLoaded' | 'failed';
  receiveReport(text: string): void;
  sendCommand(command: MeshCommand): void;
  markFailed(): void;
  retry(): void;
}

/** The selected row comes first. An expanded assembly yields to its contents. */
function listHotspots(
  rows: TreeRow[],
  selectedId: string | null,
): MeshHotspot[] {
  const expandedIds = new Set(rows.map(({ parentId }) => parentId));
  const marked = rows.filter(({ id }) => !expandedIds.has(id));
  return partition(marked, ({ id }) => id === selectedId)
    .flat()
    .map(row => ({
      nodeId: row.id,
      text: row.position,
      label: describeRow(row),
    }));
}

/** The app's side of the 3D page. Key the caller by the file. */
export function useMeshBridge(
  file: StoredFile,
  tree: CatalogueTree,
): MeshBridge {
  const { t } = useTranslation('catalogues');
  const { files } = useServices();
  const { attachments } = useUserSession();
  const { allRows, visibleRows, selectedId } = tree;
  const pageRef: MeshBridge['pageRef'] = useRef(null);
  const [html, setHtml] = useState<string | null>(null);
  const [phase, setPhase] = useState<MeshBridge['phase']>('loading');
  const sendCommand = useCallback(
    (command: MeshCommand) => pageRef.current?.post(JSON.stringify(command)),
    [],
  );

  useEffect(() => {
    if (phase === 'loading') {
      loadMeshPage().then(setHtml, () => setPhase('notLoaded'));
    }
  }, [phase]);

  useEffect(() => {
    if (phase === 'drawn') {
      const marks = {
        selectedNodeId: selectedId,
        listedNodeIds: allRows.map(({ id }) => id),
        hotspots: listHotspots(visibleRows, selectedId),
      };
      sendCommand({ type: 'mark', marks });
    }
  }, [phase, allRows, visibleRows, selectedId, sendCommand]);

  // In parts, because a WebView takes each message as one string.
  async function sendMesh(): Promise<void> {
    const uri = await attachments.fetch(file);
    sendCommand({ type: 'allocate', size: file.size });
    for (let part = 0; part < partCount(file.size); part++) {
      const { start, end } = partBounds(file.size, part);
      const base64 = await files.readBase64(uri, start, end);
      sendCommand({ type: 'write', offset: start, base64 });
    }
    sendCommand({ type: 'open', explodeLabel: t('view.explode') });
  }

  return {
    html,
    pageRef,
    phase,
    sendCommand,
    receiveReport(text) {
      const report: MeshReport = JSON.parse(text);
      if (report.type === 'ready') {
        sendMesh().catch(() => setPhase('notLoaded'));
      } else if (report.type === 'tapped') {
        tree.selectFromView(report.nodePath);
      } else {
        if (report.type === 'failed') {
          attachments.markDamaged(file);
        }
        setPhase(report.type);
      }
    },
    markFailed: () => setPhase('failed'),
    retry: () => setPhase('loading'),
  };
}
