import type {Facts} from '@bidfinder/core/api/facts';

/** `later` is from an amendment or a newer version, and wins wherever it speaks. */
export function mergeFacts(earlier: Facts, later: Facts): Facts {
  return {
    ...earlier,
    ...Object.fromEntries(Object.entries(later).filter(([, fact]) => fact !== null)),
  };
}
