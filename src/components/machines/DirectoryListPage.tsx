import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import NameDialog from '@components/common/NameDialog';
import { NAME_LENGTH } from '@models/common/Fields';
import {
  glyphs,
  IconButton,
  ListFrame,
  PagedList,
  RowCard,
  SearchField,
} from '@ui';
import {
  type DirectoryKind,
  useDirectoryList,
} from '@viewmodels/machines/DirectoryViewModel';
import { DIRECTORY_ICONS } from './DirectorySelect';

export default function DirectoryListPage({
  kind,
}: {
  kind: DirectoryKind;
}): ReactElement {
  const { t } = useTranslation(['directory', 'machines']);
  const { matches, text, setText, adder, open, goBack } =
    useDirectoryList(kind);
  const addAction = {
    icon: glyphs.add,
    label: t(`${kind}.add`),
    onPress: adder.open,
  };
  const icon = DIRECTORY_ICONS[kind];
  const name = text.trim();
  return (
    <ListFrame
      body="list"
      title={t(`${kind}.many`)}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton {...addAction} variant="onHeader" />}
      summary={
        <SearchField
          label={t(`machines:picker.${kind}.search`)}
          maxLength={NAME_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <PagedList
        list={matches}
        keyOf={record => record.id}
        renderItem={record => (
          <RowCard
            icon={icon}
            title={record.name}
            onPress={() => open(record)}
          />
        )}
        empty={
          name
            ? {
                icon: glyphs.search,
                title: t('machines:picker.noMatch', { name }),
              }
            : {
                icon,
                title: t(`${kind}.empty`),
                message: t('emptyHint'),
                action: addAction,
              }
        }
      />
      <NameDialog editor={adder} title={addAction.label} label={t('name')} />
    </ListFrame>
  );
}
