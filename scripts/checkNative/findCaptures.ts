/** Returns the distinct values of the first capture group of a global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))];
}
