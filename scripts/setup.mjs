// Runs before every npm script. Dynamic imports, because the second needs the packages of the first.
await import('./installMissing.mjs');
await import('./buildViewers.mjs');
