import type { TFunction } from 'i18next';
import type { ChatCitation } from '@models/manuals/Chat';
import { viewerParamsOf } from '@models/manuals/DocumentPlace';
import { sourceRefOf } from '@models/manuals/Source';
import { useNavigator } from '@navigation/hooks';

export type Cited = Partial<ChatCitation> &
  Pick<ChatCitation, 'sourceId' | 'sourceTitle' | 'kind' | 'page'>;

/** An article has no pages. */
export const sourceName = (
  t: TFunction<'chat'>,
  { kind, sourceTitle: title, page }: Cited,
): string => (kind === 'article' ? title : t('source.named', { title, page }));

export function useSourceOpener(
  citation: Cited,
  machineId: string | null | undefined,
): () => void {
  const navigator = useNavigator();
  return () =>
    citation.kind === 'article'
      ? navigator.navigate('Article', {
          articleId: sourceRefOf(citation.sourceId).recordId,
          ...(machineId && { machineId }),
          ...(citation.heading && { heading: citation.heading }),
        })
      : navigator.navigate('Viewer', viewerParamsOf(citation, machineId));
}
