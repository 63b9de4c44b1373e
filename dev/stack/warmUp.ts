interface DeployedFunction {
  name: string;
  httpsTrigger?: object;
  secretEnvironmentVariables?: { key: string }[];
}

export async function listFunctions(
  emulatorUrl: string,
): Promise<DeployedFunction[]> {
  const response = await fetch(`${emulatorUrl}/backends`);
  const { backends } = (await response.json()) as {
    backends: { functionTriggers: DeployedFunction[] }[];
  };
  return backends.flatMap(backend => backend.functionTriggers);
}

/** The emulator would ask Google's Secret Manager for a secret it lacks. */
export function requireSecrets(
  functions: DeployedFunction[],
  secrets: Record<string, string>,
): void {
  const missing = functions
    .flatMap(each => each.secretEnvironmentVariables ?? [])
    .find(({ key }) => !secrets[key]);
  if (missing) {
    throw new Error(`dev/stack has no value for the secret ${missing.key}.`);
  }
}

/** A preflight request starts each HTTP Function's worker and changes nothing. */
export async function warmUp(
  functions: DeployedFunction[],
  functionsUrl: string,
): Promise<void> {
  await Promise.all(
    functions
      .filter(each => each.httpsTrigger)
      .map(({ name }) =>
        fetch(`${functionsUrl}/${name}`, { method: 'OPTIONS' }),
      ),
  );
}
