import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { Dialog } from './Dialog';
import type { ConfirmProps } from './MessageDialogs';

interface Props extends Omit<ConfirmProps, 'onConfirm' | 'icon'> {
  label: string;
  initialValue?: string;
  /** Accepts an empty answer. */
  optional?: boolean;
  input?: Omit<TextFieldProps, 'label' | 'value' | 'onChangeText'>;
  /** Gets the trimmed text. The dialog stays open until `visible` turns false. */
  onConfirm: (text: string) => void;
}

/** Starts from `initialValue` each time it opens. */
export function PromptDialog(props: Props): ReactElement | null {
  return props.visible ? <OpenPrompt {...props} /> : null;
}

function OpenPrompt({
  label,
  initialValue = '',
  optional,
  input,
  confirmLabel,
  onConfirm,
  busy,
  error,
  children,
  ...dialog
}: Props): ReactElement {
  const [text, setText] = useState(initialValue);
  const field = useRef<TextInput>(null);
  // A dialog that closes as this one opens takes back what autoFocus gave.
  useEffect(() => field.current?.focus(), []);
  const disabled = !optional && text.trim() === '';
  const confirm = (): void => {
    if (!disabled && !busy) {
      onConfirm(text.trim());
    }
  };
  return (
    <Dialog
      {...dialog}
      action={{ label: confirmLabel, onPress: confirm, busy, disabled }}
    >
      <TextField
        autoFocus
        {...input}
        ref={field}
        label={label}
        required={!optional}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={input?.multiline ? undefined : confirm}
      />
      {children}
    </Dialog>
  );
}
