import { TextInput } from 'react-native';

// `BottomSheetTextInput` calls this method, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// It also resolves the focused element through this `ScrollView` method.
Object.assign(HTMLElement.prototype, {
  getNativeScrollRef(this: HTMLElement): HTMLElement {
    return this;
  },
});
