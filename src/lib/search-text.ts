/** Lowercases `text` and removes accents and apostrophes, which phones type in several forms. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}
