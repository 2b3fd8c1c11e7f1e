/** Counts the Unicode code points of the trimmed text, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns "1 meal" or "3 meals". The plural of `noun` must end in "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
