import { formatCount } from '@callboard/core/text';
import { useSnackbar } from '@callboard/ui';
import { useCallback } from 'react';
import { useRefusalListener } from '../../context/agency';

function describeRefusals(entries) {
  const [{ label, refusal }] = entries;
  if (entries.length > 1) {
    return `${formatCount(entries.length, 'change')} were not saved. ${refusal.message}`;
  }
  return `Your change${label ? ` to “${label}”` : ''} was not saved. ${refusal.message}`;
}

/** Says why an edit was rolled back, on whichever screen is open. `onReview` opens the Sync screen. */
export function RefusalAnnouncer({ onReview }) {
  const showSnackbar = useSnackbar();
  useRefusalListener(
    useCallback(
      (entries) =>
        showSnackbar(describeRefusals(entries), { actionLabel: 'Review', onAction: onReview }),
      [showSnackbar, onReview],
    ),
  );
  return null;
}
