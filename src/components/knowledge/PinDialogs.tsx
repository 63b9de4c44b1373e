import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PassageCard from '@components/chat/PassageCard';
import SearchDialog from '@components/common/SearchDialog';
import { ARTICLE_LIMITS } from '@models/knowledge/Article';
import type { QuestionGroup } from '@models/manuals/ChatReview';
import {
  type Action,
  Button,
  ConfirmDialog,
  palette,
  RowCard,
  Text,
} from '@ui';
import type { Confirmation } from '@viewmodels/common/ConfirmationViewModel';
import {
  useArticlePinning,
  usePassagePinning,
} from '@viewmodels/knowledge/PinningViewModel';
import { PIN_ICON } from './knowledgeIcons';
import PassageSearchDialog from './PassageSearchDialog';

interface Props {
  group: QuestionGroup;
  /** Also called after pinning. */
  onClose(): void;
}

function PinButton({
  staffOnly,
  ...action
}: Action & { staffOnly: boolean }): ReactElement {
  const { t } = useTranslation('knowledge');
  return (
    <>
      {staffOnly && (
        <Text variant="caption" color={palette.warning}>
          {t('pins.staffOnlyHint')}
        </Text>
      )}
      <Button {...action} compact variant="outline" icon={PIN_ICON} />
    </>
  );
}

export function PinPassageDialog({ group, onClose }: Props): ReactElement {
  const { t } = useTranslation('knowledge');
  const { search, createPin, busy, error } = usePassagePinning(group, onClose);
  return (
    <PassageSearchDialog
      title={t('group.pinPassage')}
      search={search}
      error={error}
      onClose={onClose}
      results={(search.result ?? []).map((passage, index) => (
        <PassageCard key={index} passage={passage}>
          <PinButton
            label={t('pins.pinPassage')}
            staffOnly={passage.citation.staffOnly}
            disabled={busy}
            onPress={() => createPin(passage.citation)}
          />
        </PassageCard>
      ))}
    />
  );
}

export function PinArticleDialog({ group, onClose }: Props): ReactElement {
  const { t } = useTranslation(['knowledge', 'ui']);
  const { search, createPin, busy, error } = useArticlePinning(group, onClose);
  return (
    <SearchDialog
      title={t('group.pinArticle')}
      label={t('list.search')}
      maxLength={ARTICLE_LIMITS.searchLength}
      search={search}
      empty={{ title: t('pins.noArticle'), message: t('pins.noArticleHint') }}
      error={error}
      onClose={onClose}
      footer={
        search.hasMore && (
          <Button
            compact
            variant="quiet"
            label={t('ui:showMore')}
            onPress={search.loadMore}
          />
        )
      }
      results={search.items.map(({ id, title, preview, audience }) => (
        <RowCard key={id} title={title} body={preview}>
          <PinButton
            label={t('pins.pinArticle')}
            staffOnly={audience === 'staff'}
            disabled={busy}
            onPress={() => createPin(id)}
          />
        </RowCard>
      ))}
    />
  );
}

export function RemovePinDialog({
  removal,
}: {
  removal: Confirmation<{ pinId: string }>;
}): ReactElement {
  const { t } = useTranslation('knowledge');
  return (
    <ConfirmDialog
      {...removal.dialog}
      destructive
      title={t('pins.removeTitle')}
      message={t('pins.removeMessage')}
      confirmLabel={t('pins.remove')}
    />
  );
}
