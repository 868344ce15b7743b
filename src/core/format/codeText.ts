const LEFT_TO_RIGHT_OVERRIDE = '\u202D';
const POP_DIRECTIONAL_FORMATTING = '\u202C';

/** Makes text render in typed order, even beside right-to-left text. */
export function forceLeftToRight(text: string): string {
  return `${LEFT_TO_RIGHT_OVERRIDE}${text}${POP_DIRECTIONAL_FORMATTING}`;
}

/** Separates the characters, so that a screen reader reads them one by one. */
export function spellCode(value: string): string {
  return Array.from(value).join(' ');
}
