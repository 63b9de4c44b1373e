import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ListEnd } from '@components/machines/DirectoryDialog';
import { dotted } from '@models/history/EventWording';
import { type Part, PART_LIMITS } from '@models/parts/Part';
import { ChoiceRow, Dialog, SearchField, space } from '@ui';
import { usePartSearch } from '@viewmodels/parts/PartsViewModel';

interface Props {
  /** `onClose` is called after it. */
  onPick(part: Part): void;
  onClose(): void;
}

/** For staff. Render it only while it is open, so that a closed picker reads nothing. */
export default function PartDialog({ onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('parts');
  const { text, setText, matches } = usePartSearch();
  return (
    <Dialog
      visible
      title={t('choose')}
      onClose={onClose}
      header={
        <SearchField
          label={t('search')}
          maxLength={PART_LIMITS.nameLength}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <View style={styles.rows}>
        {matches.items.map(part => (
          <ChoiceRow
            key={part.id}
            label={part.name}
            detail={dotted(part.number, t('inStock', { quantity: part.stock }))}
            onPress={() => {
              onPick(part);
              onClose();
            }}
          />
        ))}
      </View>
      <ListEnd matches={matches} whyEmpty={t(text ? 'noMatch' : 'empty')} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
