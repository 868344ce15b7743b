import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface Selection {
  start: number;
  end: number;
}

interface CursorInsertion {
  /** Replaces the selection with `text` and moves the cursor behind it. */
  insertText: (text: string) => void;
  inputProps: TextInputProps;
}

/** Lets a button type into a controlled text input. */
export function useCursorInsertion(
  value: string,
  onChangeText: (value: string) => void,
): CursorInsertion {
  const lastSelection = useRef<Selection | null>(null);
  /** Set only after an insertion: a controlled selection races fast typing. */
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function insertText(text: string): void {
    const { start = value.length, end = value.length } =
      lastSelection.current ?? {};
    const prefix = value.slice(0, start) + text;
    lastSelection.current = { start: prefix.length, end: prefix.length };
    setForcedSelection(lastSelection.current);
    onChangeText(prefix + value.slice(end));
  }

  return {
    insertText,
    inputProps: {
      value,
      selection: forcedSelection,
      onChangeText: text => {
        setForcedSelection(undefined);
        onChangeText(text);
      },
      onSelectionChange: ({ nativeEvent }) => {
        lastSelection.current = nativeEvent.selection;
        setForcedSelection(undefined);
      },
    },
  };
}
