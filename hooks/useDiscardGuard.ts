import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useServices } from '../providers/services';

/**
 * Asks before the screen closes with unsaved input, whether by button, swipe or Android's back gesture.
 * Returns a function to call just before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const { alerts } = useServices();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLeaving(true);
    onDiscard?.();
    repeat();
  });

  return () => {
    setIsLeaving(true);
    disablePrevention();
  };
}
