import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../hooks/useBottomPadding';

/** Keeps a focused field and its error above a footer on the keyboard. */
const DEFAULT_KEYBOARD_OFFSET = 136;

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

interface ScreenScrollViewProps extends Pick<
  ScrollViewProps,
  'refreshControl'
> {
  keyboardOffset?: number;
}

/** A screen's scrolling body, with edge padding and 12 pt between children. */
export function ScreenScrollView({
  keyboardOffset = DEFAULT_KEYBOARD_OFFSET,
  refreshControl,
  children,
}: PropsWithChildren<ScreenScrollViewProps>): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}>
      <View className='grow gap-3 px-4 pt-1' style={bottomPadding}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
