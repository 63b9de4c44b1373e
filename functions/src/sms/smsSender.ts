export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the gateway has accepted the message, which does not imply delivery. */
  send(sms: Sms): Promise<void>;
}
