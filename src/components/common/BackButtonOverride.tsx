import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useBackButton } from '@components/device/useBackButton';

interface Props {
  onPress(): void;
}

function BackButtonListener({ onPress }: Props): null {
  useBackButton(onPress);
  return null;
}

/** Replaces the action of Android's back button, unless another screen covers this one. */
export default function BackButtonOverride(props: Props): ReactNode {
  return useIsFocused() && <BackButtonListener {...props} />;
}
