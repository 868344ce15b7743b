import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

type Element = typeof screen.root;

const STATE_NAME_BY_ROLE: Record<string, string | undefined> = {
  checkbox: 'checked',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
  adjustable: 'valuetext',
};

function isHostElement(element: Element) {
  return typeof element.type === 'string';
}

function isTextInput(element: Element) {
  return String(element.type) === 'TextInput';
}

/** `Pressable` gives its host view an `onClick`; `Text` keeps its `onPress`. */
function isControl(element: Element) {
  const { onClick, onPress, onAccessibilityAction } = element.props;
  return (
    isHostElement(element) &&
    (isTextInput(element) ||
      Boolean(onClick ?? onPress ?? onAccessibilityAction))
  );
}

function hasActions({ props }: Element) {
  return Boolean(props.accessibilityActions && props.onAccessibilityAction);
}

function getRole({ props }: Element): string | undefined {
  return props.role ?? props.accessibilityRole;
}

function getLabel({ props }: Element): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function listHostAncestors({ parent }: Element): Element[] {
  return parent
    ? [parent, ...listHostAncestors(parent)].filter(isHostElement)
    : [];
}

function listVisibleElements(isMatch: (element: Element) => boolean) {
  return screen.UNSAFE_root.findAll(isMatch).filter(
    (element: Element) => !isHiddenFromAccessibility(element),
  );
}

function findControlDefect(control: Element) {
  const role = getRole(control);
  if (listHostAncestors(control).some(({ props }) => props.accessible)) {
    return 'Control inside an accessible view';
  }
  if (isTextInput(control)) {
    return getLabel(control) ? null : 'Missing name';
  }
  if (role === undefined) {
    return 'Missing role';
  }
  const hasName =
    getLabel(control) ||
    screen.queryAllByRole(role, { name: /\S/ }).includes(control);
  if (!hasName) {
    return 'Missing name';
  }
  const stateName = STATE_NAME_BY_ROLE[role];
  const state =
    stateName &&
    (control.props[`aria-${stateName}`] ??
      control.props.accessibilityState?.[stateName]);
  return stateName && state === undefined ? `Missing aria-${stateName}` : null;
}

function listControlViolations(): string[] {
  return listVisibleElements(isControl).flatMap((control: Element) => {
    const defect = findControlDefect(control);
    return defect
      ? `${defect}: role=${getRole(control)}, label=${getLabel(control)}`
      : [];
  });
}

function listGestureViolations(): string[] {
  return listVisibleElements(element => element.type === GestureDetector)
    .filter(
      (detector: Element) =>
        detector.findAll(hasActions).length === 0 &&
        !listHostAncestors(detector).some(hasActions),
    )
    .map(() => 'Missing accessibilityActions: GestureDetector');
}

/**
 * Lists each visible control that a screen reader cannot reach or that lacks a
 * role, a name or a state, and each gesture that lacks an accessibility action.
 */
export function listAccessibilityViolations() {
  return [...listControlViolations(), ...listGestureViolations()];
}
