import {useEffect} from 'react';
import {useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Replaces the action of Android's back button with `onBack` while `isEnabled` is true. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
