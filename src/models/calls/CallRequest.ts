/** A customer's pending request to be called. It is deleted once settled, so the history holds no phone number. */
export interface CallRequest {
  requesterId: string;
  /** E.164. */
  phone: string;
  requestedAt: number;
}
