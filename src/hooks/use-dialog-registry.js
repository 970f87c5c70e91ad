import { createContext, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useServices } from './use-runtime';

export const DialogRegistryContext = createContext(null);

/**
 * `dialogIds` lists the open dialogs from the bottom to the top. `registerDialog(id)` returns the function that removes
 * one, after which the keyboard focus returns to where it was.
 */
export function useDialogRegistry() {
  const { captureFocus } = useServices();
  const [dialogIds, setDialogIds] = useState([]);
  const dialogCountRef = useRef(0);
  // Indexed by depth, so a dialog that replaces another returns the focus to the first one's opener.
  const restoreFunctionsRef = useRef([]);

  const registerDialog = useCallback(
    (id) => {
      restoreFunctionsRef.current[dialogCountRef.current] ??= captureFocus?.();
      dialogCountRef.current += 1;
      setDialogIds((ids) => [...ids, id]);
      return () => {
        dialogCountRef.current -= 1;
        setDialogIds((ids) => ids.filter((otherId) => otherId !== id));
      };
    },
    [captureFocus],
  );

  useEffect(() => {
    if (dialogIds.length === dialogCountRef.current) {
      const [restoreFocus] = restoreFunctionsRef.current.splice(dialogIds.length);

      restoreFocus?.();
    }
  }, [dialogIds]);

  return useMemo(() => ({ dialogIds, registerDialog }), [dialogIds, registerDialog]);
}
