export class DownloadRefusedError extends Error {
  override readonly name = 'DownloadRefusedError';
  readonly status: number;

  constructor(status: number) {
    super(`The server answered the download with status ${status}.`);
    this.status = status;
  }
}
