import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

// Android has no "will" events. On iOS, a screen that mounts while the keyboard
// is moving receives only the "did" event.
const VISIBILITY_BY_EVENT = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT).map(
      ([eventName, isNowVisible]) =>
        Keyboard.addListener(eventName, () => setIsVisible(isNowVisible)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
