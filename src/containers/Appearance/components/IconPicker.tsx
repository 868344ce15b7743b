import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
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
    <View
      role='radiogroup'
      className='flex-row flex-wrap rounded-card bg-surface p-2.5'>
      {ICON_IDS.map(iconId => {
        const isSelected = iconId === selectedId;
        const name = t(`appearance.iconNames.id${iconId}`);
        return (
          <Pressable
            key={iconId}
            role='radio'
            aria-label={t('appearance.iconLabel', { name })}
            aria-checked={isSelected}
            onPress={isSelected ? undefined : () => selectIcon(iconId)}
            className='aspect-square w-1/4 p-0.5 active:opacity-60'>
            <View
              className={clsx(
                'flex-1 rounded-code-card border-2 p-1',
                isSelected ? 'border-foreground' : 'border-transparent',
              )}>
              <AppIconImage iconId={iconId} size='100%' />
            </View>
          </Pressable>
        );
      })}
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
    </View>
  );
}
