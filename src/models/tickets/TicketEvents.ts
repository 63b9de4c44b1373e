/**
 * The history events of a ticket. Each has the ticket as its `refId`, and the fact `number`.
 * A file is the text `file:KEY`, whose value is its fingerprint, a space and its name.
 */
export const TICKET_EVENT_KINDS = [
  /** Facts: priority, requesterId, writtenAt, responseDueAt, resolveDueAt, policyId, planId, chatTurnId, and a follow-up's otherId and otherNumber. Texts: title, description, files. */
  'ticket.opened',
  /** Texts: title (the new one). */
  'ticket.renamed',
  /** Changes: assigneeId. */
  'ticket.assigned',
  /** Changes: status. Facts: cause (a step's kind), happenedAt. Texts: a duplicate's reason. */
  'ticket.statusChanged',
  /** Changes: priority, and responseDueAt and resolveDueAt if they moved. Texts: reason. */
  'ticket.priorityChanged',
  /** In both machines' logs. Changes: machineId, serial, and the due times if they moved. */
  'ticket.moved',
  /** Facts: otherId, otherNumber. On the ticket that stays, changes: the due times if they moved. */
  'ticket.mergedInto',
  'ticket.mergedFrom',
  /** Facts: otherId, otherNumber. */
  'ticket.linked',
  'ticket.unlinked',
  'ticket.followedUp',
  /** Facts: requesterId. */
  'ticket.requesterChanged',
  /** Facts: recipientId. */
  'ticket.ccAdded',
  'ticket.ccRemoved',
  /** Staff moved a triage item into the ticket. Facts: arrivedAt. */
  'ticket.triaged',
  /** The acknowledgement mail was queued. Facts: recipientId. */
  'message.acknowledged',
  /** An automatic reply, such as an absence notice. Facts: messageId, writtenAt. Texts: body, files. */
  'message.automatic',
  /** For staff. Facts: recipientId, and messageId unless the mail held no message. */
  'message.bounced',
  /** Facts: score. Texts: ratingComment. */
  'ticket.rated',
  /** Facts: part, messageId. For staff alone where it concerns a note. */
  'ticket.redacted',
  /** For staff. Texts: added, removed. */
  'ticket.tagged',
  /** For staff. */
  'ticket.followed',
  'ticket.unfollowed',
  'ticket.acknowledged',
  /** For staff. Facts: escalationLevel, escalationReason. */
  'ticket.escalated',
  /** No facts: the phone number is never recorded. */
  'ticket.callRequested',
  'ticket.callRequestCancelled',
  /** Facts: callType, durationMinutes, countsAsReply. */
  'ticket.callLogged',
  /** Facts: sessionId, as in all events of a video call. */
  'ticket.videoCallStarted',
  'ticket.videoCallMissed',
  'ticket.videoCallDeclined',
  'ticket.videoCallRecordingAllowed',
  /** Facts: agentId, operatorId, durationMinutes, frameCount. Texts: transcript. */
  'ticket.videoCallEnded',
  'ticket.videoCallAbandoned',
  /** Texts: summary and transcript, if they changed. */
  'ticket.videoCallEdited',
  /** Texts: the file. */
  'ticket.videoCallRecorded',
  /** Facts: messageId, side, writtenAt. Texts: body, citations, files. */
  'message.sent',
  /** Likewise, for staff. */
  'message.noted',
  /** Facts: clock, dueAt, happenedAt. */
  'sla.amber',
  'sla.breach',
] as const;
export type TicketEventKind = (typeof TICKET_EVENT_KINDS)[number];

/** The system actors of those events. */
export const TICKET_RULES = {
  mailbox: 'mailbox',
  clocks: 'slaClock',
  autoClose: 'autoClose',
  offboarding: 'offboarding',
} as const;

const FILE_TEXT = 'file:';

export const fileTextName = (key: string): string => `${FILE_TEXT}${key}`;
export const isFileText = (name: string): boolean => name.startsWith(FILE_TEXT);
export const fileNameIn = (value: string): string =>
  value.slice(value.indexOf(' ') + 1);
