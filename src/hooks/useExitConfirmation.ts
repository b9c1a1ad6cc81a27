import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Holds back every way of leaving the screen (a button, Android's back button, iOS's back swipe)
 * while `isRequired`. Returns the dialog's handlers while an exit waits for an answer.
 */
export function useExitConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setExitAction(data.action));

  if (exitAction === null || !isRequired) return null;
  return {
    onCancel: () => setExitAction(null),
    onConfirm: () => {
      setExitAction(null);
      navigation.dispatch(exitAction);
    },
  };
}
