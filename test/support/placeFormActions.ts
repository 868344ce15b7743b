import { fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_MAP_SIZE } from '../../dev/fakes/views/FakeMapView';
import { getRuntime, type TestPhone } from './createTestPhone';
import {
  changePhoneState,
  openPlace,
  pressButton,
  pressControl,
  typeText,
} from './userActions';

export function listStoredPlaces(phone: TestPhone) {
  return getRuntime(phone).vault.listRecords('place');
}

/** Lists the codes place by place, in the user's order. */
export function listStoredCodes(phone: TestPhone) {
  const { vault } = getRuntime(phone);
  return listStoredPlaces(phone).flatMap(place => vault.listCodes(place.id));
}

/** Opens the wizard and completes step 1 with the name "Elm Court". */
export async function openPinStep() {
  await pressButton('Add a place');
  await typeText('Name', 'Elm Court');
  await pressButton('Next');
}

export async function openCodesStep() {
  await openPinStep();
  await pressButton(/^(Next|Skip pin)$/);
}

export async function openDetailsStep(codeValue = '7310') {
  await openCodesStep();
  await typeText('Code', codeValue);
  await pressButton('Next');
}

/** Completes the wizard from step 2 with the code 7310, and saves. */
export async function saveFromPinStep() {
  await pressButton(/^(Next|Skip pin)$/);
  await typeText('Code', '7310');
  await pressButton('Next');
  await pressButton('Save');
}

/** Uses the header's button; the empty list has another with the same text. */
export async function openQuickAdd() {
  const button = screen.getByLabelText('Quick add');
  await changePhoneState(() => fireEvent.press(button));
}

export async function fillQuickAdd(name: string, codeValue: string) {
  await openQuickAdd();
  await typeText('Name', name);
  await typeText('Code', codeValue);
}

/** Opens one tab of the Edit screen of "Maple Court" from the list. */
export async function openEditTab(tabName: string) {
  await openPlace('Maple Court');
  await pressButton('Edit');
  await pressControl('tab', tabName);
}

/**
 * Touches the map `startM` north of its center and releases it at `endM`. At
 * the default radius, the fake map draws one point per meter.
 */
async function performMapGesture(startM: number, endM: number) {
  const map = screen.getByTestId('map');
  function buildTouchEvent(northM: number) {
    const x = INITIAL_MAP_SIZE.width / 2;
    const y = INITIAL_MAP_SIZE.height / 2 - northM;
    return { nativeEvent: { locationX: x, locationY: y, pageX: x, pageY: y } };
  }
  await changePhoneState(() =>
    fireEvent(map, 'responderGrant', buildTouchEvent(startM)),
  );
  await changePhoneState(() =>
    fireEvent(map, 'responderRelease', buildTouchEvent(endM)),
  );
}

/** Drags a pin that is at the map's center. */
export async function dragPin(northM: number) {
  await performMapGesture(0, northM);
}

export async function tapMap(northM: number) {
  await performMapGesture(northM, northM);
}
