import type { Runtime } from './Runtime';

/**
 * Abandons a vault whose key is lost. Its passes cannot be read, so every
 * record in this phone's pass namespace is revoked.
 */
export async function startOver({
  passes,
  vaultLock,
}: Pick<Runtime, 'passes' | 'vaultLock'>): Promise<void> {
  await passes.revokeAllPasses();
  await vaultLock.archiveVault();
}
