import { useEffect, useRef, useState, type ReactNode } from 'react';
import { format } from 'date-fns/format';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useStoreValue } from '../../src/hooks/useStoreValue';
import type { PhoneProps } from './PhoneProps';
import { usePhoneTime } from './usePhoneTime';

const SAMPLE_INTERVAL_MS = 100;
const MAX_DARK_GREEN_CHANNEL = 100;

/** `StatusBar` does nothing in a browser, so the bars sample the screen. */
function hasDarkBackground(element: Element): boolean {
  const { left, top } = element.getBoundingClientRect();
  const opaqueColor = document
    .elementsFromPoint(left, top)
    .map(layer => getComputedStyle(layer).backgroundColor)
    .find(color => color.startsWith('rgb('));
  return Number(opaqueColor?.split(',')[1]) <= MAX_DARK_GREEN_CHANNEL;
}

export function SystemBars({ phone }: PhoneProps): ReactNode {
  const timeRef = useRef<HTMLSpanElement>(null);
  const [isDark, setIsDark] = useState(false);
  const time = usePhoneTime(phone.clock);
  const NetworkIcon = useStoreValue(phone.network.isOnline) ? Wifi : WifiOff;

  useEffect(() => {
    const interval = setInterval(() => {
      setIsDark(timeRef.current !== null && hasDarkBackground(timeRef.current));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <div className='system-bars' data-dark={isDark} aria-hidden>
      <div className='status-bar'>
        <span ref={timeRef}>{format(time, 'H:mm')}</span>
        <NetworkIcon size={17} strokeWidth={2.5} />
        <BatteryFull size={23} />
      </div>
      <div className='home-indicator' />
    </div>
  );
}
