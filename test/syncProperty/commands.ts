import fc from 'fast-check';

import { HOUR_MS } from '../../src/constants/durations';

const DEVICE_COUNT = 3;

/** The relative frequency of each command. */
const COMMAND_WEIGHTS = {
  addPlace: 2,
  addCode: 2,
  addPhoto: 1,
  renamePlace: 2,
  editCode: 4,
  deleteCode: 2,
  deletePlace: 2,
  startRun: 8,
  finishRun: 6,
  deliverRequest: 24,
  dropRequest: 1,
  dropResponse: 1,
  toggleConnection: 1,
  failWrite: 1,
  crashProcess: 2,
  lockAndUnlock: 1,
  setClock: 1,
  advanceTime: 2,
  wipeStore: 1,
  snapshotStore: 1,
  rollBackStore: 1,
};

export type CommandName = keyof typeof COMMAND_WEIGHTS;

export interface Command {
  name: CommandName;
  deviceIndex: number;
  /** Selects the record, request or time offset that the command uses. */
  operand: number;
}

const weightedNames = Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
  arbitrary: fc.constant(name as CommandName),
  weight,
}));

export const commandsArbitrary = fc.array(
  fc.record<Command>({
    name: fc.oneof(...weightedNames),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    operand: fc.nat(HOUR_MS),
  }),
  { maxLength: 150, size: 'max' },
);

export const clockOffsetsArbitrary = fc.array(fc.nat(HOUR_MS), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

export function selectItem<Item>(items: Item[], operand: number) {
  return items.length === 0 ? undefined : items[operand % items.length];
}
