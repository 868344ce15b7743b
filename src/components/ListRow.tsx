import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from './Icon';
import { buildRowLabel, RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is set. */
  onPress?: () => void;
}

export function ListRow({ onPress, ...content }: ListRowProps): ReactNode {
  if (onPress === undefined) {
    return <RowContent {...content} />;
  }
  return (
    <Pressable
      role='button'
      aria-label={buildRowLabel(content)}
      onPress={() => onPress()}
      className='active:opacity-60'>
      <RowContent
        trailing={<Icon icon={ChevronRight} size={18} color='muted' />}
        {...content}
      />
    </Pressable>
  );
}
