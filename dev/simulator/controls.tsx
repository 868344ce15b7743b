import type { PropsWithChildren, ReactNode } from 'react';

import type { ValueStore } from '../../src/core/events/ValueStore';
import { useStoreValue } from '../../src/hooks/useStoreValue';

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <section className='panel-section' aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** Renders one button per entry, labeled by its key. */
export function ActionButtons({
  actions,
}: {
  actions: Record<string, () => void>;
}): ReactNode {
  return (
    <div className='panel-actions'>
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} type='button' onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface SelectProps<Value> {
  label: string;
  /** Values by their option label. */
  options: Record<string, NoInfer<Value>>;
}

export function Select<Value>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value> & {
  value: Value;
  onChange: (value: Value) => void;
}): ReactNode {
  const optionLabels = Object.keys(options);
  return (
    <label className='panel-row'>
      {label}
      <select
        aria-label={label}
        value={optionLabels.find(option => options[option] === value)}
        onChange={event => onChange(options[event.target.value])}>
        {optionLabels.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function StoreSelect<Value>({
  store,
  ...props
}: SelectProps<Value> & { store: ValueStore<Value> }): ReactNode {
  return (
    <Select
      {...props}
      value={useStoreValue(store)}
      onChange={value => store.setValue(value)}
    />
  );
}

export function StoreCheckbox({
  label,
  store,
}: {
  label: string;
  store: ValueStore<boolean>;
}): ReactNode {
  return (
    <label className='panel-row'>
      {label}
      <input
        type='checkbox'
        checked={useStoreValue(store)}
        onChange={event => store.setValue(event.target.checked)}
      />
    </label>
  );
}
