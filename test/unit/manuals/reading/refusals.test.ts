import { describe, expect, it } from 'vitest';
import {
  MAX_MANUAL_BYTES,
  MAX_MANUAL_PAGES,
  openManual,
  readManual,
} from '@server/manuals/reading';
import { manualPdf } from '../../../../dev/sample/manualPdf';

const refusal = (bytes: Uint8Array) =>
  openManual(bytes).catch(error => error.reason);

describe('files that cannot be read', () => {
  it('refuses what is not a PDF', async () => {
    expect(await refusal(Buffer.from('PK, a zip file'))).toBe('notPdf');
    expect(await refusal(new Uint8Array())).toBe('notPdf');
  });

  it('refuses a PDF that is cut off, and reads the next one', async () => {
    const whole = await manualPdf(['Check the oil level daily.']);
    expect(await refusal(whole.subarray(0, 200))).toBe('damaged');
    expect((await readManual(whole)).passages).toHaveLength(1);
  });

  it('refuses a PDF that needs a password to open', async () => {
    const locked = await manualPdf(['Secret'], {
      document: { userPassword: 'open' },
    });
    expect(await refusal(locked)).toBe('passwordProtected');
  });

  it('reads a PDF that is encrypted but opens without a password', async () => {
    const pdf = await manualPdf(['Check the oil level daily.'], {
      document: { ownerPassword: 'owner', pdfVersion: '1.7' },
    });
    expect((await readManual(pdf)).passages[0].text).toBe(
      'Check the oil level daily.',
    );
  });

  it('refuses a file past the limits', async () => {
    const long = await manualPdf(Array(MAX_MANUAL_PAGES + 1).fill([]));
    expect(await refusal(long)).toBe('tooManyPages');
    expect(await refusal(new Uint8Array(MAX_MANUAL_BYTES + 1))).toBe(
      'tooLarge',
    );
  });
});
