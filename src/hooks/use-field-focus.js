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
          const offset = container.getBoundingClientRect().top - scrollView.getBoundingClientRect().top;

          scrollView.scrollTo({ animated: false, y: Math.max(scrollView.scrollTop + offset - spacing.lg, 0) });
          container.focus({ preventScroll: true });
        }
      },
    }),
    [scrollViewRef],
  );

  return { collapsable: false, ref: containerRef, tabIndex: -1 };
}
