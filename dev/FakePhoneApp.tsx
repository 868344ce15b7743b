import { useMemo, useState, type ReactNode } from 'react';

import App from '../src/App';
import { useStoreValue } from '../src/hooks/useStoreValue';
import type { FakePhone } from './fakes/createFakePhone';
import { fakeViews } from './fakes/views/fakeViews';

/** Mounts the app once per process, and not during a background launch. */
export function FakePhoneApp({ phone }: { phone: FakePhone }): ReactNode {
  const runtime = useStoreValue(phone.runtime);
  const lifecycleState = useStoreValue(phone.appLifecycle.state);
  const services = useMemo(() => ({ ...phone, views: fakeViews }), [phone]);
  const [mountedProcessId, setMountedProcessId] = useState<number | null>(null);
  const { processId } = phone.appLifecycle;

  if (lifecycleState === 'active' && mountedProcessId !== processId) {
    setMountedProcessId(processId);
  }
  if (runtime === null || mountedProcessId !== processId) {
    return null;
  }
  return <App key={processId} services={services} runtime={runtime} />;
}
