export class DownloadRefusedError extends Error {
  override readonly name = 'DownloadRefusedError';
  readonly status: number;

  constructor(status: number) {
    super(`The server answered the download with status ${status}.`);
    this.status = status;
  }
}

export class CameraAccessError extends Error {
  override readonly name = 'CameraAccessError';
  readonly reason: 'denied' | 'unavailable';

  constructor(reason: CameraAccessError['reason']) {
    super(`The camera is ${reason}.`);
    this.reason = reason;
  }
}
