import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CATALOGUE_ICONS,
  DRAFT_STATE_STYLES,
} from '@components/catalogues/catalogueStyles';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { NAME_LENGTH } from '@models/common/Fields';
import { glyphs, ListFrame, PagedList, Pill, RowCard, SearchField } from '@ui';
import { useCatalogueList } from '@viewmodels/catalogues/CataloguesViewModel';

export default function CataloguesScreen(): ReactElement {
  const { t } = useTranslation(['catalogues', 'directory', 'machines']);
  const { matches, text, setText, openEditor, openModels, goBack } =
    useCatalogueList();
  const name = text.trim();
  const noMatch = {
    icon: glyphs.search,
    title: t('machines:picker.noMatch', { name }),
  };
  const noModels = {
    icon: CATALOGUE_ICONS.catalogue,
    title: t('directory:model.empty'),
    message: t('noModelsHint'),
    action: { label: t('directory:model.many'), onPress: openModels },
  };
  return (
    <ListFrame
      body="list"
      title={t('listTitle')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      summary={
        <SearchField
          label={t('machines:picker.model.search')}
          maxLength={NAME_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <PagedList
        list={matches}
        keyOf={model => model.id}
        renderItem={model => {
          const state = model.catalogueId ? 'published' : 'draft';
          return (
            <RowCard
              icon={CATALOGUE_ICONS.catalogue}
              title={model.name}
              badges={
                <Pill
                  {...DRAFT_STATE_STYLES[state]}
                  label={t(`state.${state}`)}
                />
              }
              onPress={() => openEditor(model.id)}
            />
          );
        }}
        empty={name ? noMatch : noModels}
      />
    </ListFrame>
  );
}
