import type { Vault } from './Vault';

/** Lets an action that outlasted the auto-lock timeout finish after unlock. */
export function waitUntilUnlocked(vault: Vault): Promise<void> {
  if (vault.isUnlocked()) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const unsubscribe = vault.subscribe(event => {
      if (event.type === 'unlocked') {
        unsubscribe();
        resolve();
      }
    });
  });
}
