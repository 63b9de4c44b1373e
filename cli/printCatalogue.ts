import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { groupBy, sumBy } from 'es-toolkit';
import { checkCadFileSize } from '@models/catalogues/CatalogueLimits';
import { listTreeRows } from '@models/catalogues/CatalogueTree';
import { convertCad } from '@server/catalogues/cad/convertCad';
import { throwFileError } from './fileErrors';
import { printProgress, printResult } from './output';

async function convertAndPrint(file: string): Promise<void> {
  checkCadFileSize({ name: basename(file), size: (await stat(file)).size });
  const cad = await convertCad(await readFile(file), printProgress);
  for (const { ancestors, item, quantity } of listTreeRows(cad)) {
    const indent = '  '.repeat(ancestors.length);
    printProgress(`${indent}${item.cadName}: ${quantity} fitted`);
  }
  printProgress(`mesh: ${cad.mesh.length} bytes`);

  const nodesByItemId = groupBy(cad.nodes, ({ itemId }) => itemId);
  printResult({
    assemblies: cad.assemblies,
    parts: cad.items
      .filter(({ kind }) => kind === 'part')
      .map(({ id, cadName }) => ({
        name: cadName,
        quantity: sumBy(nodesByItemId[id] ?? [], node => node.quantity),
      })),
  });
}

export const printCatalogue = (file: string): Promise<void> =>
  convertAndPrint(file).catch(cause => throwFileError(file, cause));
