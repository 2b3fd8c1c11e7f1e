// The digit zero in the Arabic, Persian, Devanagari, Bengali and full-width scripts.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

/** A number pad enters the digits of the phone's locale, which `Number` does not parse. */
export function toAsciiDigits(text: string): string {
  return text.replace(/\D/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => start <= codePoint && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Counts the Unicode code points of the trimmed text, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "1 meal" or "3 meals". The plural of `noun` must end in "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
