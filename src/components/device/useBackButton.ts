import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onPress` instead of the default action of Android's back button while the component is mounted. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
