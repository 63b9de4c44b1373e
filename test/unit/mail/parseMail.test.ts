import { expect, test } from 'vitest';
import { parseMail } from '@server/mail/parsing/parseMail';
import { getBaseSubject } from '@server/mail/parsing/subject';
import {
  composeDeliveryReport,
  composeMail,
  joinMailLines,
} from '../../support/mailSamples';

const FROM = 'From: Operator <Operator@Plant.example>';

const parseWithHeaders = (...headers: string[]) =>
  parseMail(joinMailLines([...headers, FROM, '', 'Text']));

test.each([
  ['iso-8859-1', 'd66c647275636b', 'Öldruck'],
  ['windows-1252', '93352080942096', '“5 €” –'],
  ['iso-8859-2', '62b3b164', 'błąd'],
  ['koi8-r', 'efdbc9c2cbc1', 'Ошибка'],
  ['shift_jis', '8ccc8fe1', '故障'],
  ['iso-2022-jp', '1b2442384e3e631b2842', '故障'],
  ['gb2312', 'b9cad5cf', '故障'],
])('decodes a subject and body in %s', async (charset, hex, expected) => {
  const base64 = Buffer.from(hex, 'hex').toString('base64');
  const source = joinMailLines([
    FROM,
    `Subject: =?${charset}?B?${base64}?=`,
    `Content-Type: text/plain; charset="${charset}"`,
    'Content-Transfer-Encoding: base64',
    '',
    base64,
  ]);
  expect(await parseMail(source)).toMatchObject({
    from: { name: 'Operator', address: 'operator@plant.example' },
    subject: expected,
    text: expected,
  });
});

test.each([
  [
    'Gmail',
    '<div dir="ltr">Öl is at 5 &lt; 8<div>Thanks</div></div><br><div class="gmail_quote"><div class="gmail_attr">On Mon, Jan 4, 2027 at 9:15 AM Service &lt;<a href="mailto:service@maker.example">service@maker.example</a>&gt; wrote:<br></div><blockquote class="gmail_quote">Oil level?</blockquote></div>',
  ],
  [
    'Outlook',
    '<html><head><style>p.MsoNormal{margin:0}</style></head><body><p class="MsoNormal">Öl is at 5 &lt; 8<o:p></o:p></p><p class="MsoNormal">Thanks<img src="https://tracker.example/x"></p><script>alert(1)</script><hr><div id="divRplyFwdMsg"><b>Da:</b> Service<br><b>Inviato:</b> lunedì 4 gennaio 2027 09:15<br><b>A:</b> Operator<br><b>Oggetto:</b> Ram</div><p>Oil level?</p></body></html>',
  ],
])('converts an HTML-only reply from %s to text', async (_, html) => {
  const mail = await parseMail(await composeMail({ subject: 'R: Ram', html }));
  expect(mail.text).toBe('Öl is at 5 < 8\nThanks');
  expect(mail.fullText).toContain('Oil level?');
});

test('keeps the cells of an HTML table apart', async () => {
  const html =
    '<table><tr><td>Serial</td><td>SN-001</td></tr><tr><td>Code</td><td>E42</td></tr></table>';
  const attachments = [{ filename: 'log.txt', content: 'E42' }];
  const { text } = await parseMail(await composeMail({ html, attachments }));
  expect(text).toBe('Serial SN-001\nCode E42');
});

test('keeps the content of a forwarded mail', async () => {
  const text =
    'See this.\n\nVon: Night Shift\nGesendet: Montag\nAn: Lead\nBetreff: Ram\n\nSN-001 stops.';
  const source = await composeMail({
    subject: 'WG: Ram',
    references: '<a@plant.example>',
    text,
  });
  expect((await parseMail(source)).text).toBe(text);
});

test('gives attachments safe names, and drops empty parts and signatures', async () => {
  const source = await composeMail({
    text: 'Attached',
    attachments: [
      { filename: 'Prüfbericht 故障.pdf', content: 'x' },
      { filename: '../../photo\u202egpj.exe', content: 'x' },
      { filename: false, contentType: 'image/png', content: 'x' },
      { filename: 'empty.txt', content: Buffer.alloc(0) },
      {
        filename: 'smime.p7s',
        contentType: 'application/pkcs7-signature',
        content: 'x',
      },
    ],
  });
  expect((await parseMail(source)).attachments.map(({ name }) => name)).toEqual(
    ['Prüfbericht 故障.pdf', '.._.._photo gpj.exe', 'attachment-3.png'],
  );
});

test.each([
  ['auto-reply', ['Auto-Submitted: auto-replied', 'Precedence: bulk']],
  [
    'auto-reply',
    ['Auto-Submitted: auto-generated', 'Subject: Automatische Antwort: Ram'],
  ],
  ['auto-reply', ['Subject: =?iso-8859-1?Q?R=E9ponse_automatique_:_Ram?=']],
  ['auto-reply', ['X-Autoreply: yes']],
  ['generated', ['Auto-Submitted: auto-generated']],
  ['generated', ['Precedence: bulk']],
  [null, ['Auto-Submitted: no']],
  [null, ['Precedence: list', 'List-Id: <service.maker.example>']],
  [null, ['X-Auto-Response-Suppress: All']],
  [null, ['Subject: Automatic reply valve is stuck']],
])('classifies as %s: %j', async (expected, headers) => {
  expect((await parseWithHeaders(...headers)).automaticKind).toBe(expected);
});

const REPORT = {
  recipient: 'gone@plant.example',
  messageId: '<sent@maker.example>',
};

test("reads the recipient and Message-ID from Exchange's bounce", async () => {
  expect(await parseMail(composeDeliveryReport(REPORT))).toMatchObject({
    automaticKind: 'bounce',
    text: expect.stringContaining('Empfänger'),
    bounce: { failedRecipient: REPORT.recipient },
    references: [REPORT.messageId],
    attachments: [],
  });
});

test('reads the recipient and Message-ID from a plain-text bounce', async () => {
  const source = joinMailLines([
    'From: Mail Delivery Subsystem <mailer-daemon@googlemail.com>',
    `X-Failed-Recipients: ${REPORT.recipient}`,
    '',
    '----- Original message -----',
    `Message-ID: ${REPORT.messageId}`,
  ]);
  expect(await parseMail(source)).toMatchObject({
    bounce: { failedRecipient: REPORT.recipient },
    references: [REPORT.messageId],
  });
});

test('a delay report is automatic but no bounce', async () => {
  const source = composeDeliveryReport({ ...REPORT, action: 'delayed' });
  expect(await parseMail(source)).toMatchObject({
    automaticKind: 'auto-reply',
    bounce: null,
  });
});

test('the fingerprint ignores trace headers', async () => {
  const first = await parseWithHeaders('Received: by mx1.maker.example');
  const second = await parseWithHeaders('Received: by mx2.maker.example');
  expect(first.fingerprint).toBe(second.fingerprint);
});

test('the fingerprint separates different mails with one Message-ID', async () => {
  const header = 'Message-ID: <1@plc.example>';
  const first = await parseMail(joinMailLines([FROM, header, '', 'E41']));
  const second = await parseMail(joinMailLines([FROM, header, '', 'E42']));
  expect(first.fingerprint).not.toBe(second.fingerprint);
});

test('rejects input that is not a mail', async () => {
  await expect(parseMail(Buffer.from('%PDF-1.7\n\nxref'))).rejects.toThrow(
    'Not an RFC 5322 message',
  );
});

test('rejects a file whose lines end in a bare CR', async () => {
  await expect(
    parseMail(Buffer.from(`Subject: Ram\r${FROM}\r\rText`)),
  ).rejects.toThrow('no line ends in CRLF or LF');
});

test.each([
  ['text', 'Log line\n'.repeat(20_000)],
  ['html', `Log line${'<i></i>'.repeat(80_000)}`],
])('reports that an overlong %s body was cut', async (type, body) => {
  const mail = await parseMail(await composeMail({ [type]: body }));
  expect(mail.isTruncated).toBe(true);
  expect(mail.text).toMatch(/^Log line/);
});

test('the base subject has no prefixes or ticket tag', () => {
  expect(
    getBaseSubject('[EXTERN] AW: Re: [#12-0123456789] Fwd: Ram: stops'),
  ).toBe('Ram: stops');
});
