import type { ReactNode } from 'react';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { PlaceFilter } from '../../../core/places/filterPlaces';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface NoResultsProps {
  filter: PlaceFilter;
  onFilterChange: (filter: PlaceFilter) => void;
}

export function NoResults({
  filter,
  onFilterChange,
}: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = filter.query.trim();

  if (filter.category !== null || filter.tag !== null) {
    return (
      <EmptyState
        icon={Search}
        title={t('places.noResults.filterTitle')}
        message={t('places.noResults.filterMessage')}>
        <Button
          label={t('places.noResults.clearFilters')}
          variant='secondary'
          size='medium'
          className='self-center'
          onPress={() =>
            onFilterChange({ ...filter, category: null, tag: null })
          }
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Search}
      title={t('places.noResults.queryTitle', { query })}
      message={t('places.noResults.queryMessage')}>
      <Button
        label={t('places.noResults.addQuery', { query })}
        icon={Plus}
        variant='secondary'
        size='medium'
        className='max-w-full self-center'
        onPress={() => navigation.navigate('AddPlace', { name: query })}
      />
    </EmptyState>
  );
}
