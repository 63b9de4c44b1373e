import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalText } from '@i18n/messages';
import { isWorthRetrying } from '@models/common/Refusal';
import type { Edition } from '@models/manuals/Document';
import { boxesIn, pageIn } from '@models/manuals/DocumentPlace';
import type { Spot } from '@models/manuals/DocumentViewerMessages';
import { useNavigator, useParams } from '@navigation/hooks';
import { fileSharing } from '@services/device/fileSharing';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useCopyKeeper } from './CopiesViewModel';
import { type ShownEdition, useShownEdition } from './EditionViewModel';

export interface Viewer extends Omit<ShownEdition, 'refusal'> {
  spot: Spot;
  /** The citation that led here is from a revision that is gone. */
  citedEarlier: boolean;
  problem: { message: string; isPassing: boolean } | null;
  /** Changes whenever the PDF page must start afresh. */
  sitting: string;
  reload(): void;
  sharing: Task<[Edition], void>;
  close(): void;
}

export function useViewer(): Viewer {
  const { i18n } = useTranslation();
  const navigator = useNavigator();
  const { documentId, revision, page, highlight } = useParams<'Viewer'>();
  const cited = Number(revision) || 0;
  const { refusal, ...shown } = useShownEdition(documentId, cited);
  const copies = useCopyKeeper();
  const [reloads, reload] = useReducer((count: number) => count + 1, 0);

  const sharing = useTask(async (edition: Edition) => {
    await copies.keep(edition);
    const uri = await copies.fileOf(edition.file.key).uri();
    if (uri) {
      await fileSharing.shareFile({ ...edition.file, uri });
    }
  });

  const { edition } = shown;
  const isCitedRevision = !cited || edition?.revision === cited;
  return {
    ...shown,
    spot: {
      page: pageIn(page, edition?.pages ?? 0) ?? 1,
      // In another revision the same boxes would mark the wrong words.
      boxes: isCitedRevision ? boxesIn(highlight) : [],
    },
    citedEarlier: !!page && cited > 0 && cited < (edition?.revision ?? 0),
    problem: refusal && {
      message: refusalText(i18n, refusal),
      isPassing: isWorthRetrying(refusal),
    },
    sitting: [edition?.file.key, page, highlight, reloads].join(),
    reload,
    sharing,
    close: navigator.goBack,
  };
}
