/**
 * Orders the sheets that share a presenting view controller. iOS ignores a request to present a
 * modal while the controller still presents another, so only the first sheet in the queue is shown.
 */
export interface SheetQueue {
  add: (sheetId: string) => void;
  remove: (sheetId: string) => void;
  getFirst: () => string | undefined;
  subscribe: (listener: () => void) => () => void;
}

export function createSheetQueue(): SheetQueue {
  const sheetIds = new Set<string>();
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  return {
    add(sheetId) {
      sheetIds.add(sheetId);
      notifyListeners();
    },
    remove(sheetId) {
      if (sheetIds.delete(sheetId)) notifyListeners();
    },
    getFirst: () => [...sheetIds][0],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
