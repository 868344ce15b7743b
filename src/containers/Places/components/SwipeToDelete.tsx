import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Pressable } from 'react-native';
import { useRecyclingState } from '@shopify/flash-list';
import { clsx } from 'clsx';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface SwipeToDeleteProps {
  /** The row closes when the list recycles it for another item. */
  itemId: string;
  label: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
}

/** A pressable row with Delete behind a swipe and as an accessibility action. */
export function SwipeToDelete({
  itemId,
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>): ReactNode {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId]);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  function renderDeleteButton(): ReactNode {
    return (
      <Pressable
        role='button'
        aria-label={deleteLabel}
        aria-hidden={!isSwiped}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
        className={clsx(
          'min-w-21 items-center justify-center gap-0.5 px-3 active:opacity-70',
          isSwiped ? 'bg-danger-solid' : 'bg-surface',
        )}>
        <Icon icon={Trash2} color='white' />
        <Text variant='label' color='white'>
          {t('common.delete')}
        </Text>
      </Pressable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <Pressable
        role='button'
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete()}
        onPress={isSwiped ? undefined : onPress}
        className='bg-surface active:bg-fill'>
        {children}
      </Pressable>
    </Swipeable>
  );
}
