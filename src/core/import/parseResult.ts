import type { ImportError, ParseResult } from '../../models/importEntry';
import { encodeUtf8 } from '../encoding/utf8';

export const MAX_IMPORT_BYTE_COUNT = 2_000_000;
export const MAX_IMPORT_ROW_COUNT = 10_000;
export const MAX_CODES_PER_LINE = 12;

export function isTextTooLarge(text: string): boolean {
  return (
    text.length > MAX_IMPORT_BYTE_COUNT ||
    encodeUtf8(text).length > MAX_IMPORT_BYTE_COUNT
  );
}

export function buildErrorResult(error: ImportError): ParseResult {
  return { entries: [], ambiguousLines: [], error };
}

export function mergeResults(results: ParseResult[]): ParseResult {
  return {
    entries: results.flatMap(result => result.entries),
    ambiguousLines: results.flatMap(result => result.ambiguousLines),
  };
}
