import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { LocalFile } from '@models/media/LocalFile';

// Each phone file and its .web twin implement the same interface from here.

/**
 * Small texts kept on this device, under paths like `outbox/UID/ID.json`.
 * Calls take effect in the order in which they were made.
 */
export interface TextStorage {
  read(path: string): Promise<string | null>;
  /** Killed midway, it leaves the old text or the new one, never a mix. */
  write(path: string, text: string): Promise<void>;
  /** The full path of every text below the folder, at any depth, sorted. */
  list(folder: string): Promise<string[]>;
  remove(pathOrFolder: string): Promise<void>;
}

/** Photos, videos and documents kept on this device. Ranges exclude `end`. */
export interface FileStorage {
  /** Copies a picked file, which the system may delete at any time. */
  keep(file: LocalFile, path: string): Promise<void>;
  /** Stores the whole file or nothing. Progress runs from 0 to 1. */
  download(
    url: string,
    path: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  /** Valid until the app closes, so store the path and not the URI. */
  uriOf(path: string): Promise<string | null>;
  readPart(
    uri: string,
    start: number,
    end: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(uri: string, start: number, end: number): Promise<string>;
  writeBase64(path: string, data: string): Promise<void>;
  remove(pathOrFolder: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current value, then each change. Returns a function to stop. */
  subscribe(listener: (online: boolean) => void): () => void;
}

/** Starts Firebase Auth with a sign-in that outlasts a restart. */
export type OpenAuth = (app: FirebaseApp) => Auth;
