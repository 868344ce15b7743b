import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { useStoreValue } from '../../src/hooks/useStoreValue';
import { FakePhoneApp } from '../FakePhoneApp';
import { HomeScreen } from './HomeScreen';
import type { PhoneProps } from './PhoneProps';
import { SystemBars } from './SystemBars';

const INSETS = { top: 48, right: 0, bottom: 30, left: 0 };

export function PhoneFrame({ phone }: PhoneProps): ReactNode {
  const isBackground = useStoreValue(phone.appLifecycle.state) === 'background';
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 390, height: 844 });

  return (
    <main className='phone' aria-label='Phone'>
      <div
        className='phone-app'
        inert={isBackground}
        aria-hidden={isBackground}>
        <View
          className='flex-1'
          onLayout={event => setFrame(event.nativeEvent.layout)}>
          <SafeAreaFrameContext.Provider value={frame}>
            <SafeAreaInsetsContext.Provider value={INSETS}>
              <FakePhoneApp phone={phone} />
            </SafeAreaInsetsContext.Provider>
          </SafeAreaFrameContext.Provider>
        </View>
      </div>
      {isBackground && <HomeScreen phone={phone} />}
      <SystemBars phone={phone} />
    </main>
  );
}
