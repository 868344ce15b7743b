import { useCodeReveal, type CodeReveal } from './useCodeReveal';
import { useRuntime } from './useRuntime';

/** Reveal and Copy for codes in the vault. */
export function useStoredCodeReveal(): CodeReveal {
  const { vault } = useRuntime();
  return useCodeReveal(codeId => vault.getRecord('code', codeId)?.value);
}
