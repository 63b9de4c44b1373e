import { z } from 'zod';

// The subset of WebAuthn's JSON types that the phone's and the browser's libraries share.

const encodedBytesSchema = z.base64url().max(16_384);

export const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(
    z.object({ type: z.literal('public-key'), alg: z.number() }),
  ),
  excludeCredentials: z.array(
    z.object({ type: z.literal('public-key'), id: z.string() }),
  ),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.boolean(),
    userVerification: z.literal('required'),
  }),
  timeout: z.number(),
});
export type CreationOptions = z.output<typeof creationOptionsSchema>;

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.number(),
});
export type RequestOptions = z.output<typeof requestOptionsSchema>;

export const attestationSchema = z.object({
  id: encodedBytesSchema,
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    attestationObject: encodedBytesSchema,
  }),
});
export type Attestation = z.output<typeof attestationSchema>;

export const assertionSchema = z.object({
  id: encodedBytesSchema,
  response: z.object({
    clientDataJSON: encodedBytesSchema,
    authenticatorData: encodedBytesSchema,
    signature: encodedBytesSchema,
  }),
});
export type Assertion = z.output<typeof assertionSchema>;
