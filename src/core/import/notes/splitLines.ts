import { hasLetterOrDigit, normalizeCharacters } from '../normalizeCharacters';

export interface SourceLine {
  /** Without its indentation, list marker and chat timestamp. */
  text: string;
  /** Greater for an indented line or a list item. */
  depth: number;
  isParagraphStart: boolean;
  isChatMessage: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const MARKDOWN = /^#+ (?!\d{3})|\*\*([^*]{1,80})\*\*/g;
const CHAT_TIMESTAMP =
  /^(?:\[[\d/., -]{0,14}\d:\d\d[\d/.,: APM-]{0,18}\]|[\d/.-]{6,10},? \d\d?:\d\d(?: ?[AP]M)? -) (?=[^:]{1,40}: )/i;
const NAME_INTRODUCTION =
  /^(?:(?:name|place|location|address|client|customer|property):|welcome to) (?=(?:\d{1,5}\w? )?\p{L}{2})/iu;
const LIST_MARKER =
  /^(?:[-•◦▪‣·・>☐☑☒✓✔✅] ?|[*+] |\*(?=[a-z]{2})|\[[ x]?\] ?|\d{1,2}[.)](?!\d) ?|[a-z]\) ){1,3}/i;
/** Bounds the nesting, so that finding the headings takes linear time. */
const MAX_INDENTATION = 32;

function buildSourceLine(
  rawLine: string,
  isParagraphStart: boolean,
): SourceLine {
  const indentation = rawLine.length - rawLine.trimStart().length;
  const spacedLine = rawLine.trim().replace(/\t+/g, ' | ').replace(/\s+/g, ' ');
  const content = spacedLine
    .replace(CHAT_TIMESTAMP, '')
    .replace(MARKDOWN, '$1')
    .replace(NAME_INTRODUCTION, '');
  const text = content.replace(LIST_MARKER, '');
  return {
    text,
    depth: Math.min(indentation, MAX_INDENTATION) + (text === content ? 0 : 1),
    isParagraphStart,
    isChatMessage: CHAT_TIMESTAMP.test(spacedLine),
  };
}

/** Returns the lines that hold a letter or a digit, with single spaces. */
export function splitLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let isParagraphStart = true;
  for (const rawLine of normalizeCharacters(text).split(LINE_BREAK)) {
    const hasContent = hasLetterOrDigit(rawLine);
    if (hasContent) {
      lines.push(buildSourceLine(rawLine, isParagraphStart));
    }
    isParagraphStart = !hasContent;
  }
  return lines;
}
