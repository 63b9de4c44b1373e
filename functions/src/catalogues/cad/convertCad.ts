import type { CatalogueNode } from '@models/catalogues/Catalogue';
import { checkCatalogueSize } from '@models/catalogues/CatalogueLimits';
import { Refusal } from '@models/common/Refusal';
import { buildAssemblyTree, type CadItem } from './assemblyTree';
import type { CadComponent, StageListener } from './cadProduct';
import {
  expandOccurrences,
  getTopLevel,
  isAssembly,
  type Occurrence,
} from './occurrences';
import { packMesh } from './packMesh';

interface Assembly {
  id: string;
  name: string;
  parentId: string | null;
}

export interface ConvertedCad {
  /** Every assembly of the file, once for each repetition. */
  assemblies: Assembly[];
  items: CadItem[];
  nodes: CatalogueNode[];
  mesh: Uint8Array;
}

type CadReader = (
  bytes: Uint8Array,
  onStage: StageListener,
) => Promise<CadComponent[]>;

const SIGNATURE_BYTES = 1024;
const MAX_DETAIL_LENGTH = 200;

/** Goes by the content, because file pickers report no reliable type for CAD files. */
async function loadReader(bytes: Uint8Array): Promise<CadReader> {
  const start = new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTES));
  if (/^(glTF|\s*\{)/.test(start)) {
    return (await import('./gltf/readGltf')).readGltf;
  }
  if (/^\s*ISO-10303-21\s*;/m.test(start)) {
    return (await import('./step/readStep')).readStep;
  }
  throw new Refusal('cadUnknownFormat');
}

function listAssemblies(roots: Occurrence[]): Assembly[] {
  const assemblies: Assembly[] = [];
  function addAll(occurrences: Occurrence[], parentId: string | null): void {
    for (const { name, children } of occurrences.filter(isAssembly)) {
      const id = String(assemblies.length + 1);
      assemblies.push({ id, name, parentId });
      addAll(children, id);
    }
  }
  addAll(roots, null);
  return assemblies;
}

// Open CASCADE throws numbers as well as errors.
function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const message = error instanceof Error ? error.message : String(error);
  const detail = message.slice(0, MAX_DETAIL_LENGTH).toWellFormed();
  return new Refusal('cadDamaged', { detail });
}

/** Converts a STEP, glTF or GLB file. Throws a Refusal for a file that cannot be converted. */
export async function convertCad(
  bytes: Uint8Array,
  onStage: StageListener,
): Promise<ConvertedCad> {
  onStage('reading');
  const readComponents = await loadReader(bytes);
  const roots = await readComponents(bytes, onStage)
    .then(expandOccurrences)
    .catch(error => Promise.reject(toRefusal(error)));

  onStage('packing');
  const topLevel = getTopLevel(roots);
  const { items, nodes, nodeIds } = buildAssemblyTree(topLevel);
  checkCatalogueSize({ items, nodes });
  return {
    assemblies: listAssemblies(roots),
    items,
    nodes,
    mesh: packMesh(topLevel, nodeIds),
  };
}
