import { z } from 'zod';
import { emailSchema, idSchema } from '@models/common/Fields';
import { phoneFieldsSchema } from '@models/common/PhoneNumber';

/** The methods that send a code. Each is also the name of a field of `User`. */
export const ADDRESS_KINDS = ['email', 'phone'] as const;
export type AddressKind = (typeof ADDRESS_KINDS)[number];

export const METHOD_KINDS = [...ADDRESS_KINDS, 'provider', 'passkey'] as const;
export type MethodKind = (typeof METHOD_KINDS)[number];

export const isAddressKind = (kind: MethodKind): kind is AddressKind =>
  ADDRESS_KINDS.some(addressKind => addressKind === kind);

export const platformSchema = z.enum(['web', 'ios', 'android']);
export type AppPlatform = z.output<typeof platformSchema>;

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 } as const;
/** Sent once an address has exhausted its short codes. 53 bits need no limit on tries. */
export const LONG_SIGN_IN_CODE = {
  digits: 16,
  minutes: 60,
  tries: null,
} as const;
export type CodeFormat = typeof SIGN_IN_CODE | typeof LONG_SIGN_IN_CODE;

export const MAX_METHODS_PER_USER = 20;
/** Methods can be changed only this long after a sign-in. */
export const RECENT_SIGN_IN_MINUTES = 15;

export const emailFieldsSchema = z.object({ email: emailSchema });

export const recipientSchema = z.xor([emailFieldsSchema, phoneFieldsSchema]);
export type Recipient = z.output<typeof recipientSchema>;

export const describeRecipient = (
  recipient: Recipient,
): { kind: AddressKind; address: string } =>
  'email' in recipient
    ? { kind: 'email', address: recipient.email }
    : { kind: 'phone', address: recipient.phone };

/** The methods that the host has configured. */
export const signInOptionsSchema = z.object({
  addressKinds: z.array(z.enum(ADDRESS_KINDS)),
  providerName: z.string().nullable(),
  passkeyPlatforms: z.array(platformSchema),
});
export type SignInOptions = z.output<typeof signInOptionsSchema>;

export const signInMethodSchema = z.object({
  id: idSchema,
  kind: z.enum(METHOD_KINDS),
  /** The address, the phone number, or the provider's unverified e-mail claim. */
  label: z.string().nullable(),
  /** Where a passkey was created. */
  platform: platformSchema.nullable(),
  createdAt: z.number(),
  lastUsedAt: z.number().nullable(),
  /** False once the host has turned the method off, or changed its issuer or domain. */
  isUsable: z.boolean(),
});
export type SignInMethod = z.output<typeof signInMethodSchema>;

/** A method that would still sign the user in after the removal of `methodId`. */
export const findRemainingMethod = (
  methods: SignInMethod[],
  methodId: string,
): SignInMethod | undefined =>
  methods.find(({ id, isUsable }) => isUsable && id !== methodId);
