import { useEffect, useState } from 'react';

import { listReviewQueue } from '@/domain/search/listReviewQueue';
import type { InventoryEntry } from '@/types/deviceViews';

const DOUBLE_PRESS_TIMEOUT_MS = 300;

/** Iterates over the review queue of the first `entries`, so that saving does not renumber it. */
export function useReviewQueue(entries: InventoryEntry[]) {
  const [queue] = useState(() => listReviewQueue(entries));
  const [index, setIndex] = useState(0);
  const [enabledIndex, setEnabledIndex] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledIndex(index), DOUBLE_PRESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [index]);

  return {
    queue,
    index,
    /** Briefly true after `advanceQueue`, so that a double press does not trust an unseen device. */
    isDisabled: enabledIndex !== index,
    advanceQueue: () => setIndex(index + 1),
  };
}
