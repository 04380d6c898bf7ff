/** Returns `items` with `item` in place of the one with its id, or appended if there is none. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((candidate) => (candidate.id === item.id ? item : candidate))
    : [...items, item];
}
