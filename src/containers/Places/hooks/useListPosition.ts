import { useEffect, useEffectEvent, useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '../../../constants/durations';
import { isFixUsable } from '../../../core/location/isFixUsable';
import { selectListPosition } from '../../../core/location/selectListPosition';
import { useInterval } from '../../../hooks/useInterval';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../hooks/useServices';
import type { Coordinates, LocationFix } from '../../../models/coordinates';

const CONFIRMATION_FIX = { maxAgeMs: 30 * SECOND_MS, maxAccuracyM: 100 };
/** Less strict, because fixes become rare and coarse inside a building. */
const RETENTION_FIX = { maxAgeMs: 2 * MINUTE_MS, maxAccuracyM: 200 };

interface ListPosition {
  position: Coordinates | null;
  /** Whether the latest fix is recent and accurate enough for "You're here". */
  isConfirmed: boolean;
}

const UNKNOWN_POSITION: ListPosition = { position: null, isConfirmed: false };

/** Returns `state` itself when `fix` changes nothing. */
function applyFix(
  state: ListPosition,
  fix: LocationFix | null,
  now: number,
): ListPosition {
  const position = selectListPosition(state.position, fix, now);
  const requirements = state.isConfirmed ? RETENTION_FIX : CONFIRMATION_FIX;
  const isConfirmed = fix !== null && isFixUsable(fix, requirements, now);
  return position === state.position && isConfirmed === state.isConfirmed
    ? state
    : { position, isConfirmed };
}

/** Follows the phone's position. An update waits while `isPaused` is true. */
export function useListPosition(isPaused: () => boolean): ListPosition {
  const { clock } = useServices();
  const { position: latestFix } = useRuntime();
  const [state, setState] = useState(() =>
    applyFix(UNKNOWN_POSITION, latestFix.getValue(), clock.getTime()),
  );

  function updatePosition(): void {
    if (!isPaused()) {
      setState(applyFix(state, latestFix.getValue(), clock.getTime()));
    }
  }

  const handleFix = useEffectEvent(updatePosition);
  useEffect(() => latestFix.subscribe(() => handleFix()), [latestFix]);
  useInterval(SECOND_MS, updatePosition);

  return state;
}
