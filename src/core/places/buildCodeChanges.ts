import type { Code } from '../../models/code';
import type {
  CodeFormValues,
  PlaceFormSubmission,
} from '../../models/placeForm';
import type { RecordDraft } from '../../models/record';
import { buildCodeDraft } from './recordDrafts';
import { selectChangedFields } from './selectChangedFields';

interface CodeChanges {
  added: RecordDraft<Code>[];
  updated: RecordDraft<Code>[];
}

function trimCode(code: CodeFormValues): CodeFormValues {
  return {
    ...code,
    label: code.label.trim(),
    value: code.value?.trim() ?? null,
  };
}

/**
 * Lists the code records to write. A code that was deleted while the form was
 * open stays deleted, unless the user typed a value for it.
 */
export function buildCodeChanges(
  storedCodes: Code[],
  { placeId, initialValues, values }: PlaceFormSubmission,
  now: number,
): CodeChanges {
  const { added, updated }: CodeChanges = { added: [], updated: [] };
  const nextSortIndex =
    Math.max(-1, ...storedCodes.map(code => code.sortIndex)) + 1;

  for (const code of values.codes.map(trimCode)) {
    const { id, value } = code;
    const stored = storedCodes.find(other => other.id === id);
    const initial = initialValues.codes.find(other => other.id === id);

    if (stored !== undefined) {
      const changes = selectChangedFields(initial ?? stored, code);
      if (Object.keys(changes).length > 0) {
        updated.push({ ...stored, ...changes, value: value ?? stored.value });
      }
    } else if (value !== null) {
      const sortIndex = nextSortIndex + added.length;
      added.push(buildCodeDraft({ ...code, value, placeId, sortIndex }, now));
    }
  }
  return { added, updated };
}
