import type { LocationFix } from '../../models/coordinates';
import type { ValueStore } from '../events/ValueStore';

/** The latest fix from any source. It is never written to disk. */
export type PositionStore = ValueStore<LocationFix | null>;
