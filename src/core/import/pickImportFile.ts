import type { ParseResult } from '../../models/importEntry';
import {
  FileTooLargeError,
  type FileContent,
  type Files,
} from '../../services/Files';
import { decodeUtf8 } from '../encoding/utf8';
import { parseCsv } from './parseCsv';
import { parseNotes } from './parseNotes';
import { buildErrorResult, MAX_IMPORT_BYTE_COUNT } from './parseResult';

function parseFile({ name, bytes }: FileContent): ParseResult {
  const text = decodeUtf8(bytes);
  if (text.includes('\0') || text.includes('\uFFFD')) {
    return buildErrorResult({ reason: 'notUtf8' });
  }
  return /\.(?:txt|md)$/i.test(name) ? parseNotes(text) : parseCsv(text);
}

/** Opens the file picker and parses the file. Resolves null on cancel. */
export async function pickImportFile(
  files: Files,
): Promise<ParseResult | null> {
  try {
    const file = await files.pickFile(MAX_IMPORT_BYTE_COUNT);
    return file && parseFile(file);
  } catch (error) {
    if (error instanceof FileTooLargeError) {
      return buildErrorResult({ reason: 'tooLarge' });
    }
    throw error;
  }
}
