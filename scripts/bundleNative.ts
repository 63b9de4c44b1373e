import { projectPath } from './projectPath';
import { checkAutolinking } from './release/autolinking';
import { buildPhoneBundle } from './release/phoneBundle';
import { runTool } from './release/runTool';
import {
  assertShippable,
  modulesInMetafile,
  modulesInViteBuild,
} from './release/shippedModules';

// Each builds one release bundle and gives its modules.
const RELEASES: Record<string, () => Promise<string[]>> = {
  Android: () => buildPhoneBundle('android'),
  iOS: () => buildPhoneBundle('ios'),
  Web: () =>
    modulesInViteBuild({ configFile: projectPath('web/vite.config.mts') }),
  Functions: async () => {
    await runTool('npm', ['run', '-s', 'build:functions']);
    const metafile = projectPath('functions/lib/meta.json');
    return modulesInMetafile(metafile, projectPath());
  },
};

function report(line: string): void {
  process.stderr.write(`${line}\n`);
}

async function bundleReleases(): Promise<void> {
  const libraries = await checkAutolinking();
  report(`Autolinking finds all ${libraries.length} native libraries.`);

  for (const [name, build] of Object.entries(RELEASES)) {
    const modules = await build();
    assertShippable(name, modules, projectPath());
    report(
      `${name}: ${modules.length} modules, none from dev/, test/ or bench/.`,
    );
  }
}

bundleReleases().catch((error: Error) => {
  report(error.message);
  process.exitCode = 1;
});
