import { useState, type ReactNode } from 'react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TicketX from 'lucide-react-native/icons/ticket-x';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { PassLinkSheet } from './PassLinkSheet';

const FAILURE_ICONS = {
  unavailable: TicketX,
  invalid: Unlink,
  incomplete: Unlink,
  offline: WifiOff,
  unreachable: CloudOff,
};

interface PassFailureProps {
  status: keyof typeof FAILURE_ICONS;
  onRetry: () => void;
}

/** Explains why the viewer shows no code, and offers the next step. */
export function PassFailure({ status, onRetry }: PassFailureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const title = t(`passes.viewer.${status}.title`);
  useAnnouncement(title);

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={FAILURE_ICONS[status]}
          title={title}
          message={t(`passes.viewer.${status}.message`)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {(status === 'offline' || status === 'unreachable') && (
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        )}
        {status === 'incomplete' && (
          <Button
            label={t('passes.viewer.pasteLink')}
            onPress={() => setIsLinkSheetOpen(true)}
          />
        )}
        <Button
          label={t('common.done')}
          variant='secondary'
          onPress={navigation.goBack}
        />
      </ScreenFooter>
      <PassLinkSheet
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
        onSubmit={link => navigation.replace('PassViewer', { link })}
      />
    </>
  );
}
