/** Counts the Unicode code points of the trimmed text, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
