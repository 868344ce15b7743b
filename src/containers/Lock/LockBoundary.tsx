import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { clsx } from 'clsx';

import { SheetHost } from '../../components/SheetHost';
import { hideToast } from '../../components/toast';
import { ToastHost } from '../../components/ToastHost';
import { useLock } from '../../reducers/LockProvider';
import { isRecoveryFailure } from '../../reducers/lockReducer';
import LockScreen from './LockScreen';
import RecoveryScreen from './RecoveryScreen';

/** While locked, keeps `children` mounted but invisible and inaccessible. */
export function LockBoundary({ children }: PropsWithChildren): ReactNode {
  const { status, failure, areScreensMounted } = useLock();
  const isLocked = status !== 'unlocked';

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      hideToast();
    }
  }, [isLocked]);

  return (
    <View className='flex-1 bg-background'>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className={clsx('flex-1', isLocked && 'pointer-events-none opacity-0')}>
        {areScreensMounted && children}
      </View>
      {isLocked && (
        <View className='absolute inset-0'>
          <SheetHost>
            {isRecoveryFailure(failure) ? (
              <RecoveryScreen failure={failure} />
            ) : (
              <LockScreen />
            )}
          </SheetHost>
        </View>
      )}
      <ToastHost />
    </View>
  );
}
