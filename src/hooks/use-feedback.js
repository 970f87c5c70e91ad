import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * `confirm({ title, message, content, confirmLabel, cancelLabel, isDestructive })` resolves to a boolean; pass
 * `cancelLabel: null` for a single button. `showToast(message)` confirms a success.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
