export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** A repeated `id` gives the same Message-ID, so that mail programs show it once. */
  send(mail: Mail, id: string): Promise<void>;
}
