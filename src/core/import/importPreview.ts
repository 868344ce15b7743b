import type {
  AmbiguousLine,
  ImportEntry,
  ParseResult,
} from '../../models/importEntry';
import { normalizeText } from '../places/normalizeText';
import type { Vault } from '../vault/Vault';

/** An entry in the form that duplicates share. */
interface EntryIdentity {
  codeKey: string;
  labelKey: string;
}

export interface PreviewRow extends EntryIdentity {
  entry: ImportEntry;
  isDuplicate: boolean;
  isChecked: boolean;
}

export interface ImportPreview {
  rows: PreviewRow[];
  ambiguousLines: AmbiguousLine[];
}

function buildIdentity({
  placeName,
  label,
  value,
}: ImportEntry): EntryIdentity {
  return {
    codeKey: `${normalizeText(placeName)}\n${value}`,
    labelKey: normalizeText(label),
  };
}

function buildRow(entry: ImportEntry): PreviewRow {
  return {
    ...buildIdentity(entry),
    entry,
    isDuplicate: false,
    isChecked: true,
  };
}

/**
 * Marks and unchecks each row that repeats a saved code or an earlier row. Two
 * different labels make two doors that share a code, not a duplicate.
 */
function markDuplicates(vault: Vault, rows: PreviewRow[]): PreviewRow[] {
  const labelsByCode = new Map<string, Set<string>>();
  function addIdentity({ codeKey, labelKey }: EntryIdentity): void {
    const labels = labelsByCode.get(codeKey) ?? new Set();
    labelsByCode.set(codeKey, labels.add(labelKey));
  }

  for (const { id, name } of vault.listRecords('place')) {
    for (const { label, value } of vault.listCodes(id)) {
      addIdentity(buildIdentity({ placeName: name, label, value }));
    }
  }
  return rows.map(row => {
    const labels = labelsByCode.get(row.codeKey);
    const isDuplicate =
      labels !== undefined &&
      (row.labelKey === '' || labels.has('') || labels.has(row.labelKey));
    addIdentity(row);
    return isDuplicate === row.isDuplicate
      ? row
      : { ...row, isDuplicate, isChecked: !isDuplicate };
  });
}

export function createPreview(
  vault: Vault,
  { entries, ambiguousLines }: ParseResult,
): ImportPreview {
  return { rows: markDuplicates(vault, entries.map(buildRow)), ambiguousLines };
}

export function listCheckedEntries({ rows }: ImportPreview): ImportEntry[] {
  return rows.filter(row => row.isChecked).map(row => row.entry);
}

export function toggleRow(
  preview: ImportPreview,
  target: PreviewRow,
): ImportPreview {
  const rows = preview.rows.map(row =>
    row === target ? { ...row, isChecked: !row.isChecked } : row,
  );
  return { ...preview, rows };
}

/** Duplicates end up unchecked either way. */
export function checkAllRows(
  preview: ImportPreview,
  isChecked: boolean,
): ImportPreview {
  const rows = preview.rows.map(row => ({
    ...row,
    isChecked: isChecked && !row.isDuplicate,
  }));
  return { ...preview, rows };
}

export function replaceRow(
  vault: Vault,
  preview: ImportPreview,
  target: PreviewRow,
  entry: ImportEntry,
): ImportPreview {
  const rows = preview.rows.map(row =>
    row === target ? buildRow(entry) : row,
  );
  return { ...preview, rows: markDuplicates(vault, rows) };
}

export function skipLine(
  preview: ImportPreview,
  target: AmbiguousLine,
): ImportPreview {
  return {
    ...preview,
    ambiguousLines: preview.ambiguousLines.filter(line => line !== target),
  };
}

/** Adds `entry` as a row. The line stays while it has an unrelated candidate. */
export function acceptCandidate(
  vault: Vault,
  preview: ImportPreview,
  target: AmbiguousLine,
  entry: ImportEntry,
): ImportPreview {
  const candidates = target.candidates
    .filter(
      ({ value }) =>
        !value.includes(entry.value) && !entry.value.includes(value),
    )
    .map(candidate => ({
      ...candidate,
      placeName: candidate.placeName || entry.placeName,
    }));
  const remainder =
    candidates.length > 0 && target.candidates.length > 1
      ? [{ ...target, candidates }]
      : [];
  return {
    rows: markDuplicates(vault, [...preview.rows, buildRow(entry)]),
    ambiguousLines: preview.ambiguousLines.flatMap(line =>
      line === target ? remainder : line,
    ),
  };
}
