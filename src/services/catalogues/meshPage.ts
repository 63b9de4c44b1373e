/** Built by scripts/buildViewers.mjs, and loaded only for those who open a 3D catalogue. */
export const loadMeshPage = async (): Promise<string> =>
  (await import('./generated/meshPage.json')).default.html;
