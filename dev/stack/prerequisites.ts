import { spawnSync } from 'node:child_process';

export function requireJava(): void {
  // macOS has a `java` on PATH even when no runtime is installed. Java 8 rejects this flag.
  if (spawnSync('java', ['--version']).status !== 0) {
    throw new Error(
      'The Firestore emulator needs Java 11 or later. Install it (apt install default-jre-headless, or brew install --cask temurin) and try again.',
    );
  }
}
