// ─── deferredScripts ─────────────────────────────────────────────────────────
// A phone's bundle is one file, so an `import()` has nothing to download and need not wait.

export function releaseDeferredScripts(): void {}

export function loadDeferredScript<Module>(importModule: () => Promise<Module>): Promise<Module> {
  return importModule();
}
