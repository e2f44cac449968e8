import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {Keyboard} from 'react-native';
import {useConfirm} from '../components/feedback/ConfirmProvider';

/**
 * Asks before a changed form is closed by any gesture or button. Returns
 * `leaveForm(navigate)`, which runs `navigate` without asking.
 */
export function useLeaveGuard(hasChanges, isSavingRef) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, async ({data: {action}}) => {
    if (isLeavingRef.current) {
      navigation.dispatch(action);
      return;
    }
    if (isSavingRef.current) {
      return;
    }
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  });

  return navigate => {
    isLeavingRef.current = true;
    Keyboard.dismiss();
    navigate();
  };
}
