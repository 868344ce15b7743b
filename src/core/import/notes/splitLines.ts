import { normalizeCharacters } from '../normalizeCharacters';

export interface SourceLine {
  /** Without its indentation and list marker. */
  text: string;
  /** Greater for an indented line or a list item. */
  depth: number;
  isParagraphStart: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const MARKDOWN = /^#+ (?!\d{3})|\*\*([^*]{1,80})\*\*/g;
const NAME_FIELD = /^(?:name|place|location): (?=\D)/i;
const LIST_MARKER =
  /^(?:[-•◦▪‣·・>☐☑☒✓✔✅] ?|[*+] |\*(?=[a-z]{2})|\[[ x]?\] ?|\d{1,2}[.)](?!\d) ?|[a-z]\) ){1,3}/i;
const CONTENT = /[\p{L}\d]/u;
/** Bounds the nesting, so that finding the headings takes linear time. */
const MAX_INDENTATION = 32;

function buildSourceLine(
  rawLine: string,
  isParagraphStart: boolean,
): SourceLine {
  const indentation = rawLine.length - rawLine.trimStart().length;
  const content = rawLine
    .trim()
    .replace(/\t+/g, ' | ')
    .replace(/\s+/g, ' ')
    .replace(MARKDOWN, '$1')
    .replace(NAME_FIELD, '');
  const text = content.replace(LIST_MARKER, '');
  return {
    text,
    depth: Math.min(indentation, MAX_INDENTATION) + (text === content ? 0 : 1),
    isParagraphStart,
  };
}

/** Returns the lines that hold a letter or a digit, with single spaces. */
export function splitLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let isParagraphStart = true;
  for (const rawLine of normalizeCharacters(text).split(LINE_BREAK)) {
    const hasContent = CONTENT.test(rawLine);
    if (hasContent) {
      lines.push(buildSourceLine(rawLine, isParagraphStart));
    }
    isParagraphStart = !hasContent;
  }
  return lines;
}
