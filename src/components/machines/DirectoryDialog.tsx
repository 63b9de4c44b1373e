import type { ComponentProps, ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Stored } from '@models/common/Collection';
import { NAME_LENGTH } from '@models/common/Fields';
import {
  Button,
  ChoiceRow,
  Dialog,
  glyphs,
  layout,
  SearchField,
  space,
  Text,
} from '@ui';
import type { LiveList } from '@viewmodels/common/LiveViewModel';
import {
  type Directory,
  type NameAdder,
  useDirectorySearch,
} from '@viewmodels/machines/PickerViewModel';

export type DirectoryRowProps<T> = ComponentProps<typeof ChoiceRow> & {
  record: T;
};

export interface DirectoryProps<T extends Stored> {
  kind: 'machine' | 'model' | 'customer';
  directory: Directory<T>;
  adder?: NameAdder | null;
  Row?: ComponentType<DirectoryRowProps<T>>;
  chosen: readonly string[];
  /** Keeps the dialog open after a pick. */
  multiple?: boolean;
  onPick(id: string): void;
}

interface Props<T extends Stored> extends DirectoryProps<T> {
  title: string;
  none?: { label: string; onPress(): void };
  onClose(): void;
}

/** Render it only while it is open, so that a closed picker reads nothing. */
export default function DirectoryDialog<T extends Stored>({
  kind,
  directory,
  adder,
  Row = ChoiceRow,
  chosen,
  multiple,
  onPick,
  title,
  none,
  onClose,
}: Props<T>): ReactElement {
  const { t } = useTranslation(['machines', 'ui']);
  const { text, setText, matches } = useDirectorySearch(directory);
  const { keyOf, labelOf } = directory;
  const name = text.trim();
  const isNew =
    name !== '' &&
    !matches.items.some(record => keyOf(labelOf(record)) === keyOf(name));

  const close = (): void => {
    adder?.clearError();
    onClose();
  };
  const pick = (id: string): void => {
    onPick(id);
    if (!multiple) {
      close();
    }
  };
  const add = async (): Promise<void> => {
    const id = await adder?.add(name);
    if (id && !(multiple && chosen.includes(id))) {
      pick(id);
    }
  };

  return (
    <Dialog
      visible
      title={title}
      onClose={close}
      error={adder?.error}
      action={multiple ? { label: t('ui:done'), onPress: close } : undefined}
      cancelLabel={null}
      header={
        <SearchField
          label={t(adder ? 'picker.searchOrAdd' : `picker.${kind}.search`)}
          maxLength={NAME_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
      footer={
        adder &&
        isNew && (
          <Button
            compact
            variant="outline"
            icon={glyphs.add}
            label={t('picker.add', { name })}
            busy={adder.busy}
            onPress={add}
          />
        )
      }
    >
      <View role={multiple ? 'group' : 'radiogroup'} style={styles.rows}>
        {none && !name && (
          <ChoiceRow
            role="radio"
            label={none.label}
            selected={chosen.length === 0}
            onPress={() => {
              none.onPress();
              close();
            }}
          />
        )}
        {matches.items.map(record => (
          <Row
            key={record.id}
            record={record}
            role={multiple ? 'checkbox' : 'radio'}
            label={labelOf(record)}
            selected={chosen.includes(record.id)}
            onPress={() => pick(record.id)}
          />
        ))}
      </View>
      <ListEnd
        matches={matches}
        whyEmpty={
          name
            ? t('picker.noMatch', { name })
            : t(adder ? 'picker.addFirst' : 'ui:noChoices')
        }
      />
    </Dialog>
  );
}

/** As tall as the text `sizeOf` that may replace it, so that a button below it does not move during a tap. */
function LoadingText({ sizeOf }: { sizeOf: string }): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View role="status">
      <View aria-hidden style={styles.invisible}>
        <Text centered>{sizeOf}</Text>
      </View>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <Text centered>{t('loading')}</Text>
      </View>
    </View>
  );
}

export function ListEnd({
  matches: { items, phase, hasMore, loadMore },
  whyEmpty,
}: {
  matches: LiveList<Stored>;
  whyEmpty: string;
}): ReactElement | null {
  const { t } = useTranslation('ui');
  if (phase === 'offline' || phase === 'error') {
    return (
      <Text centered variant="caption">
        {t(phase === 'offline' ? 'offline.more' : 'error.stale')}
      </Text>
    );
  }
  if (items.length === 0) {
    return phase === 'loading' ? (
      <LoadingText sizeOf={whyEmpty} />
    ) : (
      <Text centered>{whyEmpty}</Text>
    );
  }
  return hasMore ? (
    <Button variant="link" label={t('showMore')} onPress={loadMore} />
  ) : null;
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  invisible: { opacity: 0 },
});
