import { Refusal } from '@models/common/Refusal';

/** Rejects landline and premium-rate numbers. `countries` is a comma-separated allowlist; undefined allows all. */
export async function requireSmsDestination(
  phone: string,
  countries: string | undefined,
): Promise<void> {
  const { parsePhoneNumberFromString } = await import(
    'libphonenumber-js/mobile'
  );
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed?.isValid() || !parsed.country) {
    throw new Refusal('notMobileNumber');
  }
  if (countries && !countries.split(',').includes(parsed.country)) {
    throw new Refusal('smsCountryBlocked');
  }
}
