/** Reanimated skips these animations when Reduce Motion is on. */
export const TRANSITION_TIMING = { duration: 200 };
