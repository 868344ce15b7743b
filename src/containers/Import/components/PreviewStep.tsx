import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../../components/CardSegment';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { SelectionChips } from '../../../components/SelectionChips';
import { Sheet } from '../../../components/Sheet';
import {
  acceptCandidate,
  checkAllRows,
  listCheckedEntries,
  replaceRow,
  skipLine,
  toggleRow,
  type ImportPreview,
  type PreviewRow,
} from '../../../core/import/importPreview';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  isEntryValid,
  type AmbiguousLine,
  type ImportEntry,
} from '../../../models/importEntry';
import { AmbiguousLineCard } from './AmbiguousLineCard';
import { EntryForm, type EntryFormProps } from './EntryForm';
import { EntryRow } from './EntryRow';
import { PreviewFooter } from './PreviewFooter';

interface PreviewStepProps {
  preview: ImportPreview;
  onChange: (preview: ImportPreview) => void;
  onSaved: () => void;
}

export function PreviewStep({
  preview,
  onChange,
  onSaved,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useRuntime();
  const listRef = useRef<FlashListRef<PreviewRow | AmbiguousLine>>(null);
  const [editor, setEditor] = useState<EntryFormProps | null>(null);
  const { rows, ambiguousLines } = preview;

  function applyEdit(nextPreview: ImportPreview): void {
    setEditor(null);
    onChange(nextPreview);
  }

  function editRow(row: PreviewRow): void {
    setEditor({
      entry: row.entry,
      onSubmit: entry => applyEdit(replaceRow(vault, preview, row, entry)),
    });
  }

  function editCandidate(line: AmbiguousLine, candidate: ImportEntry): void {
    setEditor({
      entry: candidate,
      sourceText: line.text,
      onSubmit: entry =>
        applyEdit(acceptCandidate(vault, preview, line, entry)),
    });
  }

  function chooseCandidate(line: AmbiguousLine, candidate: ImportEntry): void {
    if (isEntryValid(candidate)) {
      onChange(acceptCandidate(vault, preview, line, candidate));
    } else {
      editCandidate(line, candidate);
    }
  }

  function renderItem(
    item: PreviewRow | AmbiguousLine,
    index: number,
  ): ReactElement {
    return 'entry' in item ? (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        <EntryRow
          row={item}
          onEdit={() => editRow(item)}
          onToggle={() => onChange(toggleRow(preview, item))}
        />
      </CardSegment>
    ) : (
      <AmbiguousLineCard
        line={item}
        isFirst={index === rows.length}
        onChoose={candidate => chooseCandidate(item, candidate)}
        onEdit={candidate => editCandidate(item, candidate)}
        onSkip={() => onChange(skipLine(preview, item))}
      />
    );
  }

  return (
    <>
      <View className='flex-1 px-4 pt-1'>
        <FlashList
          ref={listRef}
          data={[...rows, ...ambiguousLines]}
          getItemType={item => ('entry' in item ? 'row' : 'line')}
          renderItem={({ item, index }) => renderItem(item, index)}
          ListHeaderComponent={
            <View className='pb-2'>
              <ScreenIntro
                title={t('importing.preview.title', { count: rows.length })}
                message={t('importing.preview.message', { count: rows.length })}
              />
              <SelectionChips
                rowCount={rows.length}
                onCheckAll={isChecked =>
                  onChange(checkAllRows(preview, isChecked))
                }
              />
            </View>
          }
          ListFooterComponent={<View className='h-6' />}
        />
      </View>
      <PreviewFooter
        entries={listCheckedEntries(preview)}
        ambiguousLineCount={ambiguousLines.length}
        onShowAmbiguousLines={() =>
          listRef.current?.scrollToIndex({ index: rows.length })
        }
        onSaved={onSaved}
      />
      <Sheet isOpen={editor !== null} onClose={() => setEditor(null)}>
        {editor && <EntryForm {...editor} />}
      </Sheet>
    </>
  );
}
