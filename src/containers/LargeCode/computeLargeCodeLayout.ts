const MAX_FONT_SIZE = 120;
const PREFERRED_LINE_LENGTH = 8;
const MAX_LINE_COUNT = 5;
/** The advance width of a JetBrains Mono glyph, in em. */
const GLYPH_WIDTH_EM = 0.6;

interface LargeCodeLayout {
  lines: string[];
  fontSize: number;
}

/** Splits a code into lines of equal length and sizes them to fill `width`. */
export function computeLargeCodeLayout(
  value: string,
  width: number,
): LargeCodeLayout {
  const characters = Array.from(value);
  const lineCount = Math.min(
    Math.ceil(characters.length / PREFERRED_LINE_LENGTH),
    MAX_LINE_COUNT,
  );
  const lineLength = Math.ceil(characters.length / lineCount);
  const fittingFontSize = Math.floor(width / (lineLength * GLYPH_WIDTH_EM));
  return {
    lines: Array.from({ length: lineCount }, (_, index) =>
      characters.slice(index * lineLength, (index + 1) * lineLength).join(''),
    ),
    fontSize: Math.min(fittingFontSize, MAX_FONT_SIZE),
  };
}
