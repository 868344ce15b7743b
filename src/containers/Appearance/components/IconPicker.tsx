import { useState, type ReactNode } from 'react';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { AppIconImage } from '../../../components/AppIconImage';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { showErrorToast } from '../../../components/toast';
import { changeAppIcon } from '../../../core/settings/changeAppIcon';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { ICON_IDS, type IconId } from '../../../models/settings';
import { Swatch, SwatchGrid } from './Swatch';

export function IconPicker(): ReactNode {
  const { t } = useTranslation();
  const { appIcon, config } = useServices();
  const { settings } = useRuntime();
  const selectedId = useSettings().iconId;
  const [unconfirmedId, setUnconfirmedId] = useState<IconId | null>(null);

  function applyIcon(iconId: IconId): void {
    setUnconfirmedId(null);
    changeAppIcon(appIcon, settings, iconId).catch(() =>
      showErrorToast(t('appearance.iconFailed')),
    );
  }

  // Android closes the app to switch its icon, so it needs a confirmation.
  const selectIcon =
    config.platform === 'android' ? setUnconfirmedId : applyIcon;

  return (
    <SwatchGrid label={t('appearance.icon')}>
      {ICON_IDS.map(iconId => (
        <Swatch
          key={iconId}
          label={t('appearance.iconLabel', {
            name: t(`appearance.iconNames.id${iconId}`),
          })}
          shape='square'
          isSelected={iconId === selectedId}
          onSelect={() => selectIcon(iconId)}>
          <AppIconImage iconId={iconId} size='100%' />
        </Swatch>
      ))}
      <ConfirmationSheet
        isOpen={unconfirmedId !== null}
        icon={Smartphone}
        title={t('appearance.iconChange.title')}
        message={t('appearance.iconChange.message')}
        confirmLabel={t('appearance.iconChange.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={() => unconfirmedId && applyIcon(unconfirmedId)}
        onClose={() => setUnconfirmedId(null)}
      />
    </SwatchGrid>
  );
}
