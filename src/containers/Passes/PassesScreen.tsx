import { useState, type ReactNode } from 'react';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PassLinkSheet } from './components/PassLinkSheet';
import { PassSections } from './components/PassSections';
import { usePassLists } from './hooks/usePassLists';

export default function PassesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lists = usePassLists();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const isEmpty = lists.guestPasses.length + lists.receivedPasses.length === 0;

  const linkButton = (
    <Button
      label={t('passes.link.open')}
      icon={Link}
      variant='secondary'
      size={isEmpty ? 'large' : 'medium'}
      onPress={() => setIsLinkSheetOpen(true)}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('passes.title')} />
      <ScreenScrollView>
        {isEmpty ? (
          <EmptyState
            title={t('passes.empty.title')}
            message={t('passes.empty.message')}>
            <Button
              label={t('passes.empty.openPlaces')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Places' })}
            />
            {linkButton}
          </EmptyState>
        ) : (
          <>
            <PassSections {...lists} />
            {linkButton}
          </>
        )}
      </ScreenScrollView>
      <PassLinkSheet
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
        onSubmit={link => navigation.navigate('PassViewer', { link })}
      />
    </Screen>
  );
}
