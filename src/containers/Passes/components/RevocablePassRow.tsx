import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PassRow, type PassRowProps } from './PassRow';

/** A pass with Revoke beside it, or under it at large text. */
export function RevocablePassRow({
  onRevoke,
  ...rowProps
}: PassRowProps & { onRevoke: () => void }): ReactNode {
  const { t } = useTranslation();
  const { label } = rowProps.pass;

  // A button nested in the row's button would be hidden from screen readers.
  return (
    <View className='flex-row flex-wrap items-center justify-end'>
      <View className='grow basis-46'>
        <PassRow {...rowProps} trailing={null} />
      </View>
      <Button
        label={t('passes.revocation.action')}
        accessibilityLabel={t('passes.revocation.actionNamed', { label })}
        variant='dangerSoft'
        size='medium'
        className='my-2.5 mr-3.5'
        onPress={onRevoke}
      />
    </View>
  );
}
