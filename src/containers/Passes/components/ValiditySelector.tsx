import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ExpirySheet } from '../../../components/ExpirySheet';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { DAY_MS, HOUR_MS } from '../../../constants/durations';
import { clampExpiryTime } from '../../../core/passes/passCodes';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CodeSummary } from '../../../models/code';
import { formatPassExpiry } from '../formatPassExpiry';
import { computeExpiryTime, type PassValidity } from '../passValidity';

const PRESET_DURATIONS_MS = [HOUR_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS];

interface ValiditySelectorProps {
  validity: PassValidity;
  selectedCodes: CodeSummary[];
  now: number;
  onChange: (validity: PassValidity) => void;
}

export function ValiditySelector({
  validity,
  selectedCodes,
  now,
  onChange,
}: ValiditySelectorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosenTime = computeExpiryTime(validity, now);
  const expiryTime = clampExpiryTime(chosenTime, selectedCodes);
  const captionKey = expiryTime < chosenTime ? 'endsWithCode' : 'ends';

  return (
    <Section title={t('passes.share.validFor')}>
      <View
        role='radiogroup'
        aria-label={t('passes.share.validFor')}
        className='-my-1 flex-row flex-wrap gap-x-1'>
        {PRESET_DURATIONS_MS.map(durationMs => (
          <Chip
            key={durationMs}
            role='radio'
            label={
              durationMs === HOUR_MS
                ? t('passes.share.oneHour')
                : formatter.formatDuration(durationMs)
            }
            isSelected={validity.durationMs === durationMs}
            onPress={() => onChange({ durationMs, expiresAt: null })}
          />
        ))}
        <Chip
          role='radio'
          icon={Calendar}
          label={t('passes.share.customDate')}
          isSelected={validity.expiresAt !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <Text variant='caption' color='muted' className='px-1'>
        {t(`passes.share.${captionKey}`, {
          expiry: formatPassExpiry(formatter, expiryTime),
        })}
      </Text>
      <ExpirySheet
        isOpen={isSheetOpen}
        title={t('passes.share.customDateTitle')}
        expiresAt={validity.expiresAt}
        onChange={expiresAt => onChange({ durationMs: null, expiresAt })}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
