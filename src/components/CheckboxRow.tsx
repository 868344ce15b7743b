import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { CheckboxIndicator } from './CheckboxIndicator';
import { buildRowLabel, RowContent, type RowContentProps } from './RowContent';

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A row that is a checkbox as a whole. `trailing` precedes the box. */
export function CheckboxRow({
  isChecked,
  onChange,
  trailing,
  ...content
}: CheckboxRowProps): ReactNode {
  return (
    <Pressable
      role='checkbox'
      aria-label={buildRowLabel(content)}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className='active:opacity-60'>
      <RowContent
        {...content}
        trailing={
          <>
            {trailing}
            <CheckboxIndicator isChecked={isChecked} />
          </>
        }
      />
    </Pressable>
  );
}
