import type { ReactNode } from 'react';
import { View } from 'react-native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../../components/Icon';
import { Spinner } from '../../../../components/Spinner';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { FixSearch } from '../../hooks/useFixSearch';

interface PinStatusProps {
  hasPin: boolean;
  search: FixSearch;
}

/** The pill on the map: the search's progress, or how to set the pin. */
export function PinStatus({ hasPin, search }: PinStatusProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isSearching = search.status === 'searching';
  const pinState = hasPin ? 'placed' : 'missing';
  const message = t(
    `placeForm.pin.status.${isSearching ? 'searching' : pinState}`,
  );

  useAnnouncement(message);

  return (
    <View
      accessible
      aria-busy={isSearching}
      className='min-h-9 max-w-full flex-row items-center gap-2 rounded-code-card border border-border bg-surface px-3 py-1'>
      {isSearching ? (
        <Spinner />
      ) : (
        <Icon icon={hasPin ? MapPinCheck : MapPinPlus} size={17} />
      )}
      <Text variant='label' className='shrink'>
        {message}
      </Text>
      {isSearching && search.bestFix && (
        <Text variant='label' color='muted'>
          {t('placeForm.pin.accuracy', {
            distance: formatter.formatDistance(search.bestFix.accuracyM),
          })}
        </Text>
      )}
    </View>
  );
}
