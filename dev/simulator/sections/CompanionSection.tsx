import type { ReactNode } from 'react';

import { useStoreValue } from '../../../src/hooks/useStoreValue';
import type { PlaceLink } from '../../../src/models/companionPayloads';
import { PanelSection, StoreSelect } from '../controls';
import type { PhoneProps } from '../PhoneProps';
import './companions.css';

const MAX_LISTED_PLACE_COUNT = 6;

function PayloadJson({ payload }: { payload: unknown }): ReactNode {
  return (
    <details className='companion-payload'>
      <summary>Payload</summary>
      <pre>{JSON.stringify(payload, null, 2)}</pre>
    </details>
  );
}

function WidgetSection({ phone }: PhoneProps): ReactNode {
  const payload = useStoreValue(phone.widget.payload);
  const place = payload?.place;
  return (
    <PanelSection title='Widget'>
      <button
        type='button'
        className='companion-widget'
        data-empty={!place}
        style={place ? { backgroundColor: payload.tintColor } : undefined}
        onClick={() => phone.links.openUrl(place?.url ?? 'doorpin://open')}>
        <small>{place ? 'Nearest' : 'Doorpin'}</small>
        {place?.name ?? 'No places nearby'}
      </button>
      <PayloadJson payload={payload} />
    </PanelSection>
  );
}

function ShortcutSection({ phone }: PhoneProps): ReactNode {
  const payload = useStoreValue(phone.shortcuts.payload);
  const places = payload?.places ?? [];

  function renderShortcut({ id, name, url }: PlaceLink): ReactNode {
    return (
      <button key={id} type='button' onClick={() => phone.links.openUrl(url)}>
        “Open {name} in Doorpin”
      </button>
    );
  }

  return (
    <PanelSection title='Voice shortcuts'>
      {places.length === 0 ? (
        <p>None. Turn them on in the app’s Settings.</p>
      ) : (
        <>
          <div className='panel-actions'>{places.map(renderShortcut)}</div>
          <PayloadJson payload={payload} />
        </>
      )}
    </PanelSection>
  );
}

function WatchSection({ phone: { watch } }: PhoneProps): ReactNode {
  const payload = useStoreValue(watch.payload);
  return (
    <PanelSection title='Watch'>
      <StoreSelect
        label='Watch status'
        store={watch.status}
        options={{
          Ready: 'ready',
          'App not opened': 'notSetUp',
          'Not paired': 'notPaired',
        }}
      />
      {payload?.places.slice(0, MAX_LISTED_PLACE_COUNT).map(place => (
        <div key={place.id} className='panel-row companion-place'>
          {place.name}
          <code>{place.codes.map(code => code.value).join(' · ')}</code>
        </div>
      ))}
      {payload === null ? (
        <p>Empty. Turn it on in the app’s Settings.</p>
      ) : (
        <PayloadJson payload={payload} />
      )}
    </PanelSection>
  );
}

export function CompanionSection({ phone }: PhoneProps): ReactNode {
  return (
    <>
      <WidgetSection phone={phone} />
      <ShortcutSection phone={phone} />
      <WatchSection phone={phone} />
    </>
  );
}
