import { useState } from 'react';

interface Selection<Item> {
  /** The last item opened. It outlives `close`, so that a sheet keeps its text while it slides out. */
  item: Item | undefined;
  isOpen: boolean;
  open(item: Item): void;
  close(): void;
}

/** Holds the item of a list that a sheet is about. */
export function useSelection<Item>(): Selection<Item> {
  const [state, setState] = useState<{ item?: Item; isOpen: boolean }>({ isOpen: false });
  return {
    item: state.item,
    isOpen: state.isOpen,
    open: (item) => setState({ item, isOpen: true }),
    close: () => setState(({ item }) => ({ item, isOpen: false })),
  };
}
