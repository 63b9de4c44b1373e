import { z } from 'zod';
import { aspectRatioSchema, boardChangeSchema } from './Board';

/** `blocked` is a device that is denied or missing. */
const deviceStateSchema = z.enum(['off', 'on', 'blocked']);
export type DeviceState = z.output<typeof deviceStateSchema>;

const mediaStateSchema = z.object({
  microphone: deviceStateSchema,
  camera: deviceStateSchema,
  /** Of the upright camera picture. The sender reports it, because Android hides a remote frame's rotation. */
  aspectRatio: aspectRatioSchema,
});
export type MediaState = z.output<typeof mediaStateSchema>;

/** What the two devices send each other over the data channel. */
export const peerMessageSchema = z.discriminatedUnion('type', [
  ...boardChangeSchema.options,
  z.object({ type: z.literal('media'), media: mediaStateSchema }),
]);
export type PeerMessage = z.output<typeof peerMessageSchema>;
