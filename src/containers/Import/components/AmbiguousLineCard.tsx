import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { AmbiguousLine, ImportEntry } from '../../../models/importEntry';

interface AmbiguousLineCardProps {
  line: AmbiguousLine;
  /** The first card also renders the section's title. */
  isFirst: boolean;
  onChoose: (candidate: ImportEntry) => void;
  onEdit: (entry: ImportEntry) => void;
  onSkip: () => void;
}

const MAX_TEXT_LINE_COUNT = 12;
const EMPTY_ENTRY: ImportEntry = { placeName: '', label: '', value: '' };

export function AmbiguousLineCard({
  line: { text, candidates, invalidColumn },
  isFirst,
  onChoose,
  onEdit,
  onSkip,
}: AmbiguousLineCardProps): ReactNode {
  const { t } = useTranslation();
  const choices = candidates.filter(candidate => candidate.value !== '');
  const firstEntry = choices.at(0) ?? candidates.at(0) ?? EMPTY_ENTRY;

  function getQuestion(): string {
    const { placeName } = firstEntry;
    if (invalidColumn !== undefined) {
      return t(`importing.review.invalidColumns.${invalidColumn}`);
    }
    return choices.length === 1 && placeName !== ''
      ? t('importing.review.placeQuestion', { placeName })
      : t('importing.review.question', { count: choices.length });
  }

  return (
    <View className='gap-2 pt-3'>
      {isFirst && <Section title={t('importing.review.title')} />}
      <View className='gap-0.5 rounded-card bg-surface px-3.5 pb-2.5 pt-3.5'>
        <Text
          variant='rowTitle'
          numberOfLines={MAX_TEXT_LINE_COUNT}
          className='text-left'>
          {t('importing.review.quote', { text })}
        </Text>
        <Text variant='caption' color='muted'>
          {getQuestion()}
        </Text>
        <View className='flex-row flex-wrap gap-x-2 pt-1.5'>
          {choices.map((candidate, index) => (
            <Chip
              key={index}
              label={candidate.value}
              onPress={() => onChoose(candidate)}
            />
          ))}
          <Chip
            label={t(
              choices.length > 0
                ? 'importing.review.edit'
                : 'importing.review.typeCode',
            )}
            onPress={() => onEdit(firstEntry)}
          />
          <Chip label={t('importing.review.skip')} onPress={onSkip} />
        </View>
      </View>
    </View>
  );
}
