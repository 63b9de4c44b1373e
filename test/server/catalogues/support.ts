import { cadConversions } from '@models/catalogues/CadConversion';
import { catalogueDrafts, catalogues } from '@models/catalogues/Catalogue';
import {
  convertCadFile,
  matchCatalogueItem,
  publishCatalogue,
} from '@models/catalogues/CatalogueOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { convertCad } from '@server/catalogues/cad/convertCad';
import { processCadJob } from '@server/catalogues/processCadJob';
import { storeFile } from '@server/media/attachments';
import { openServer } from '@server/openServer';
import { writeGlb } from '../../../dev/cad/writeGltf';
import { FILTER_UNIT } from '../../support/cad';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { loadRecord, openPartsWorkshop } from '../../support/orders';
import { refusalOf } from '../../support/workshop';

export const GLB = await writeGlb(FILTER_UNIT);

export const getLinkRefusal = (actor, key: string) =>
  refusalOf(actor.run(linkToMedia, { key }));

/** No trigger fires in its database, so a test runs each job itself. */
export async function openCatalogueFixture() {
  const server = { ...openServer(), db: isolatedDatabase() };
  const workshop = await openPartsWorkshop(0, server);
  const { admin, modelId } = workshop;
  const getConversion = () => loadRecord(workshop, cadConversions, modelId);
  const getDraft = () => loadRecord(workshop, catalogueDrafts, modelId);
  const getItem = async (cadName: string) =>
    (await getDraft()).items.find(item => item.cadName === cadName);
  const uploadFile = (bytes: Uint8Array, contentType = 'model/gltf-binary') =>
    storeFile(server, admin, { name: 'unit', contentType, bytes });

  async function queueFile(bytes: Uint8Array = GLB) {
    const fileKey = await uploadFile(bytes);
    await admin.run(convertCadFile, { modelId, fileKey });
    return getConversion();
  }

  async function runJob(convert = convertCad) {
    await processCadJob(server, (await getConversion()).jobId, convert);
    return getConversion();
  }

  const runAtRevision = async command =>
    admin.run(command, { modelId, revision: (await getDraft()).revision });

  return {
    ...workshop,
    getConversion,
    getDraft,
    getItem,
    getPublished: () => loadRecord(workshop, catalogues, modelId),
    uploadFile,
    queueFile,
    runJob,
    runAtRevision,
    convertFile: (bytes?: Uint8Array) => queueFile(bytes).then(() => runJob()),
    publishDraft: () => runAtRevision(publishCatalogue),
    matchItem: async (cadName: string, { partId = null, isHidden = false }) =>
      admin.run(matchCatalogueItem, {
        modelId,
        itemId: (await getItem(cadName)).id,
        partId,
        isHidden,
      }),
  };
}

export type CatalogueFixture = Awaited<ReturnType<typeof openCatalogueFixture>>;
