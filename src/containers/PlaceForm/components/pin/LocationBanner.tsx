import type { ReactNode } from 'react';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { useFormatter } from '../../../../hooks/useFormatter';
import {
  useLocationActions,
  type LocationNotice,
} from '../../hooks/useLocationActions';
import type { PinEditor } from '../../hooks/usePinEditor';

function selectNotice({ access, search }: PinEditor): LocationNotice | null {
  if (access !== 'precise') {
    return access ?? null;
  }
  if (search.status !== 'timedOut') {
    return null;
  }
  return search.bestFix === null ? 'noFix' : 'impreciseFix';
}

/** Explains what prevents a precise fix, with the actions that resolve it. */
export function LocationBanner({ editor }: { editor: PinEditor }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const actionsByNotice = useLocationActions(editor);
  const notice = selectNotice(editor);
  const { bestFix } = editor.search;

  if (notice === null) {
    return null;
  }
  const isFirstRequest = notice === 'undetermined';
  return (
    <Banner
      tone={isFirstRequest ? 'tint' : 'warning'}
      icon={isFirstRequest ? LocateFixed : LocateOff}
      title={t(`placeForm.pin.notices.${notice}.title`)}
      message={t(`placeForm.pin.notices.${notice}.message`, {
        distance: bestFix && formatter.formatDistance(bestFix.accuracyM),
      })}
      actions={actionsByNotice[notice]}
    />
  );
}
