interface Expirable {
  expiresAt: string | null;
}

export function isExpired({ expiresAt }: Expirable, now: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= now;
}

/** False for an empty list. */
export function areAllExpired(items: Expirable[], now: number): boolean {
  return items.length > 0 && items.every(item => isExpired(item, now));
}
