/** Returns the fields of `current` whose JSON differs from that of `initial`. */
export function selectChangedFields<Fields extends object>(
  initial: Fields,
  current: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key of Object.keys(current) as (keyof Fields)[]) {
    if (JSON.stringify(current[key]) !== JSON.stringify(initial[key])) {
      changes[key] = current[key];
    }
  }
  return changes;
}
