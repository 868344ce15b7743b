/** Narrows a single-platform TurboModule, which is null on the other one. */
export function requireModule<Module>(
  nativeModule: Module | null | undefined,
  specName: string,
): Module {
  if (!nativeModule) {
    throw new Error(`Missing TurboModule: specName=${specName}`);
  }
  return nativeModule;
}
