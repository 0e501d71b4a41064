import { useEffect, useRef } from 'react';

/** Sets the name and initial focus of the option's Modal, to which the dropdown passes no props. */
export function useOptionRef({ listLabel, hasInitialFocus }) {
  const optionRef = useRef(null);

  useEffect(() => {
    const option = optionRef.current;
    option.closest('[aria-modal]').setAttribute('aria-label', listLabel);
    if (!hasInitialFocus) return undefined;
    // The Modal must first record which element gets the focus back when it closes.
    const frameId = requestAnimationFrame(() => option.focus());
    return () => cancelAnimationFrame(frameId);
  }, [listLabel, hasInitialFocus]);

  return optionRef;
}
