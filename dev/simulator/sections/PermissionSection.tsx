import type { ReactNode } from 'react';

import { useStoreValue } from '../../../src/hooks/useStoreValue';
import type { PermissionName } from '../../../src/services/Permissions';
import { PanelSection, Select, StoreCheckbox, StoreSelect } from '../controls';
import type { PhoneProps } from '../PhoneProps';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location while using'],
  ['backgroundLocation', 'Location always'],
  ['notifications', 'Notifications'],
  ['contacts', 'Contacts'],
  ['camera', 'Camera'],
];

const ANSWERS = {
  Granted: 'granted',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;

export function PermissionSection({ phone }: PhoneProps): ReactNode {
  const { permissions } = phone;
  const statuses = useStoreValue(permissions.statuses);

  return (
    <PanelSection title='Permissions'>
      {PERMISSION_LABELS.map(([name, label]) => (
        <Select
          key={name}
          label={label}
          value={statuses[name]}
          options={{ 'Not asked': 'undetermined', ...ANSWERS }}
          onChange={status => permissions.setStatus(name, status)}
        />
      ))}
      <StoreCheckbox label='Precise location' store={permissions.isPrecise} />
      <StoreSelect
        label='Answer to prompts'
        store={permissions.promptAnswer}
        options={ANSWERS}
      />
    </PanelSection>
  );
}
