import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../fields/SearchField';
import { Button, type Action } from '../primitives/Button';
import { toggled, type Choice } from '../primitives/Choice';
import { Text } from '../primitives/Text';
import { glyphs, space } from '../tokens';
import { ChoiceRow } from './ChoiceRow';
import { Dialog, type DialogProps } from './Dialog';
import { matchingChoices } from './matchingChoices';

const SEARCH_FROM = 9;
const MOST_ROWS = 100;

export interface ChoiceListProps<Value extends string> {
  options: readonly Choice<Value>[];
  /** On by default for long lists. */
  searchable?: boolean;
  /** A button under the list. It closes the dialog and gets what was searched for. */
  add?: { label: string; onPress: (query: string) => void };
  emptyMessage?: string;
}

type SharedProps<Value extends string> = ChoiceListProps<Value> &
  Pick<DialogProps, 'visible' | 'title' | 'message' | 'onClose'>;

interface SingleProps<Value extends string> extends SharedProps<Value> {
  /** Leave it out for a menu of commands, whose rows are buttons, not radios. */
  value?: Value | null;
  onChange: (value: Value) => void;
}

/** One tap closes the dialog and reports the choice. */
export function ChoiceDialog<Value extends string>({
  value,
  onChange,
  ...shared
}: SingleProps<Value>): ReactElement | null {
  const pick = (picked: Value): void => {
    shared.onClose();
    onChange(picked);
  };
  return shared.visible ? (
    <OpenChoices
      {...shared}
      role={value === undefined ? 'button' : 'radio'}
      isChosen={other => other === value}
      onPick={pick}
    />
  ) : null;
}

interface MultipleProps<Value extends string> extends SharedProps<Value> {
  value: readonly Value[];
  /** Called on every tick. */
  onChange: (value: Value[]) => void;
}

export function MultiChoiceDialog<Value extends string>({
  value,
  onChange,
  ...shared
}: MultipleProps<Value>): ReactElement | null {
  const { t } = useTranslation('ui');
  return shared.visible ? (
    <OpenChoices
      {...shared}
      role="checkbox"
      isChosen={other => value.includes(other)}
      onPick={picked => onChange(toggled(value, picked))}
      action={{ label: t('done'), onPress: shared.onClose }}
    />
  ) : null;
}

interface OpenProps<Value extends string> extends SharedProps<Value> {
  role: 'button' | 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPick: (value: Value) => void;
  action?: Action;
}

function OpenChoices<Value extends string>({
  options,
  searchable = options.length >= SEARCH_FROM,
  add,
  emptyMessage,
  role,
  isChosen,
  onPick,
  ...dialog
}: OpenProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const [query, setQuery] = useState('');
  const matches = matchingChoices(options, query);
  const rows = searchable ? matches.slice(0, MOST_ROWS) : matches;
  const hidden = matches.length - rows.length;
  const whyEmpty =
    options.length > 0 ? t('noMatches') : emptyMessage ?? t('noChoices');
  const addNew = (): void => {
    dialog.onClose();
    add?.onPress(query.trim());
  };
  return (
    <Dialog
      {...dialog}
      cancelLabel={role === 'checkbox' ? null : undefined}
      header={
        searchable && <SearchField value={query} onChangeText={setQuery} />
      }
      footer={
        add && (
          <Button
            compact
            variant="outline"
            icon={glyphs.add}
            label={add.label}
            onPress={addNew}
          />
        )
      }
    >
      {rows.length === 0 ? (
        <Text centered>{whyEmpty}</Text>
      ) : (
        <View
          role={role === 'radio' ? 'radiogroup' : 'group'}
          style={styles.rows}
        >
          {rows.map(option => (
            <ChoiceRow
              key={option.value}
              {...option}
              role={role}
              selected={isChosen(option.value)}
              onPress={() => onPick(option.value)}
            />
          ))}
        </View>
      )}
      {hidden > 0 && (
        <Text centered variant="caption">
          {t('moreChoices', { hidden })}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
