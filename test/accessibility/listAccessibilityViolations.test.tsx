import { Pressable, Text, TextInput, View } from 'react-native';
import { render } from '@testing-library/react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

import { listAccessibilityViolations } from './listAccessibilityViolations';

it('accepts a button that is named by its text', () => {
  render(
    <Pressable role='button'>
      <Text>Save</Text>
    </Pressable>,
  );

  expect(listAccessibilityViolations()).toEqual([]);
});

it('ignores a control that is hidden from screen readers', () => {
  render(<Pressable aria-hidden />);

  expect(listAccessibilityViolations()).toEqual([]);
});

it.each([
  ['Missing role: role=undefined, label=Save', <Pressable aria-label='Save' />],
  ['Missing name: role=button, label=undefined', <Pressable role='button' />],
  [
    'Missing name: role=undefined, label=undefined',
    <TextInput placeholder='Name' />,
  ],
  [
    'Missing aria-checked: role=switch, label=Sync',
    <Pressable role='switch' aria-label='Sync' />,
  ],
  [
    'Missing aria-selected: role=tab, label=Pin',
    <Pressable role='tab' aria-label='Pin' />,
  ],
  [
    'Control inside an accessible view: role=button, label=Save',
    <View accessible>
      <Pressable role='button' aria-label='Save' />
    </View>,
  ],
  [
    'Missing accessibilityActions: GestureDetector',
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Pan()}>
        <View />
      </GestureDetector>
    </GestureHandlerRootView>,
  ],
])('reports "%s"', (expectedViolation, element) => {
  render(element);

  expect(listAccessibilityViolations()).toEqual([expectedViolation]);
});
