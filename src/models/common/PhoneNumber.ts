import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const MAX_INPUT_LENGTH = 40;

/** Accepts an international number in any common notation, and outputs it in E.164. */
export const phoneNumberSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_INPUT_LENGTH)
  .transform((input, context) => {
    // Address books wrap a copied number in invisible bidi control characters.
    const text = input.replace(/\p{Cf}/gu, '').replace(/^00/, '+');
    const parsed = parsePhoneNumberFromString(text, { extract: false });
    if (!parsed?.isValid() || parsed.ext) {
      context.issues.push({ code: 'custom', message: 'phoneNumber', input });
      return z.NEVER;
    }
    return String(parsed.number);
  });

export const phoneFieldsSchema = z.object({ phone: phoneNumberSchema });
export type PhoneFields = z.output<typeof phoneFieldsSchema>;

/** Groups the digits of an E.164 number for display. */
export const formatPhoneNumber = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
