import { createContext, useContext, useImperativeHandle, useRef } from 'react';

import { spacing } from '../theme';

/** The ref of the scroll view of the enclosing screen or dialog. */
export const ScrollViewRefContext = createContext(null);

/**
 * Lets a form scroll to and focus an invalid field that has no text input. `field` is from `useController`. Returns
 * the props for its `Field`.
 */
export function useFieldFocus(field) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const containerRef = useRef(null);

  useImperativeHandle(
    field.ref,
    () => ({
      focus() {
        const container = containerRef.current;
        const scrollView = scrollViewRef?.current;

        if (container && scrollView) {
          const fieldBounds = container.getBoundingClientRect();
          const viewBounds = scrollView.getBoundingClientRect();
          // The error is below the control, so a field taller than the view shows its end.
          const offset = Math.max(
            fieldBounds.top - spacing.lg - viewBounds.top,
            fieldBounds.bottom + spacing.lg - viewBounds.bottom,
          );

          scrollView.scrollTo({ animated: false, y: Math.max(scrollView.scrollTop + offset, 0) });
          container.focus({ preventScroll: true });
        }
      },
    }),
    [scrollViewRef],
  );

  return { collapsable: false, ref: containerRef, tabIndex: -1 };
}
