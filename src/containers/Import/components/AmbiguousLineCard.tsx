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
  onSkip: () => void;
}

const MAX_TEXT_LINE_COUNT = 12;

export function AmbiguousLineCard({
  line: { text, candidates, invalidColumn },
  isFirst,
  onChoose,
  onSkip,
}: AmbiguousLineCardProps): ReactNode {
  const { t } = useTranslation();
  const choices = candidates.filter(candidate => candidate.value !== '');
  const incompleteEntry = {
    placeName: '',
    label: '',
    ...candidates.at(0),
    value: '',
  };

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
          {invalidColumn
            ? t(`importing.review.invalidColumns.${invalidColumn}`)
            : t('importing.review.question', { count: choices.length })}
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
            label={t('importing.review.typeCode')}
            onPress={() => onChoose(incompleteEntry)}
          />
          <Chip label={t('importing.review.skip')} onPress={onSkip} />
        </View>
      </View>
    </View>
  );
}
