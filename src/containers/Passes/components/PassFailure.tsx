import { useState, type ReactNode } from 'react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TicketX from 'lucide-react-native/icons/ticket-x';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/Button';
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

  function selectAction(): ButtonProps {
    switch (status) {
      case 'offline':
      case 'unreachable':
        return { label: t('common.tryAgain'), onPress: onRetry };
      case 'incomplete':
        return {
          label: t('passes.viewer.pasteLink'),
          onPress: () => setIsLinkSheetOpen(true),
        };
      default:
        return {
          label: t('common.done'),
          variant: 'secondary',
          onPress: navigation.goBack,
        };
    }
  }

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
        <Button {...selectAction()} />
      </ScreenFooter>
      <PassLinkSheet
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
        onSubmit={link => navigation.replace('PassViewer', { link })}
      />
    </>
  );
}
