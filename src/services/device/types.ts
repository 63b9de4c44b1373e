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

/**
 * Photos come back scaled down and as JPEG, though a PNG stays one. Cancelling
 * gives an empty list. The camera's calls can throw `CameraAccessError`.
 */
export interface MediaPicker {
  takePhoto(): Promise<LocalFile[]>;
  recordVideo(): Promise<LocalFile[]>;
  pickPhotosAndVideos(): Promise<LocalFile[]>;
  pickOne(mediaType: 'photo' | 'video'): Promise<LocalFile[]>;
}

export interface FilePicker {
  /** The files exactly as they are. Cancelling gives an empty list. */
  pickFiles(options: {
    pdfOnly: boolean;
    multiple: boolean;
  }): Promise<LocalFile[]>;
}

export interface FileSharing {
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile(file: LocalFile): Promise<void>;
}

export type TextSharingOutcome = 'shared' | 'copied' | 'dismissed';

export interface TextSharing {
  /** Opens the share sheet on a phone, and copies the text in a browser. */
  shareText(text: string): Promise<TextSharingOutcome>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a press opens. */
  path: string;
  urgent: boolean;
  /** The name of its Android notification channel, in the user's language. */
  channelName: string;
}

/** Notifications that the running app shows. There is no push service. */
export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Sets the only listener. Returns a function that removes it. */
  onPress(listener: (path: string) => void): () => void;
}

export interface AppInfo {
  version: string;
}

export interface SystemSettings {
  /** Opens this app's permissions. Null in a browser, which has no such link. */
  open: (() => Promise<void>) | null;
}

/** The part of the W3C Geolocation API that the app uses. */
export interface GeolocationProvider {
  getCurrentPosition(
    onPosition: (position: {
      coords: { latitude: number; longitude: number };
    }) => void,
    onError: (error: { code: number }) => void,
    options: {
      enableHighAccuracy: boolean;
      timeout: number;
      maximumAge: number;
    },
  ): void;
}
