import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import { spellCode } from '../../../core/format/codeText';
import { SYNC_KEY_GROUP_COUNT } from '../../../core/sync/syncKey';

const MASKED_GROUPS = new Array<string>(SYNC_KEY_GROUP_COUNT).fill('••••');

/** Three groups per row, or fewer at large text. Null shows the mask. */
export function SyncKeyGroups({
  groups,
}: {
  groups: string[] | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={groups?.map(spellCode).join(', ') ?? t('sync.key.hidden')}
      className='flex-row flex-wrap gap-1.5'>
      {(groups ?? MASKED_GROUPS).map((group, index) => (
        <View
          key={index}
          className='min-h-11 min-w-[30%] grow items-center justify-center rounded-tile bg-white/55 px-2 py-1'>
          <Text variant='code' color='black'>
            {group}
          </Text>
        </View>
      ))}
    </View>
  );
}
