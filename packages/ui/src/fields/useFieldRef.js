import { useContext, useImperativeHandle, useRef } from 'react';
import { FIELD_SCROLL_MARGIN, FormScrollContext } from './FormScrollView';

/**
 * Returns the ref for a field's control, and makes `formRef.focus()` scroll to it. On a phone,
 * focusing scrolls only to a text input, and leaves its error under the keyboard.
 */
export function useFieldRef(formRef) {
  const controlRef = useRef(null);
  const scrollRef = useContext(FormScrollContext);

  useImperativeHandle(
    formRef,
    () => ({
      focus() {
        // The form keeps this handle after the control has unmounted.
        const control = controlRef.current;
        const scrollView = scrollRef?.current;
        control?.focus();
        if (!control || !scrollView) return;
        control.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
          scrollView.scrollTo({ y: Math.max(0, y - FIELD_SCROLL_MARGIN) }),
        );
      },
    }),
    [scrollRef],
  );

  return controlRef;
}
