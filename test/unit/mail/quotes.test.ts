import { expect, test } from 'vitest';
import { removeQuotes } from '@server/mail/parsing/quotes';

const ANSWER = 'The pressure is 180 bar.';

test.each([
  [
    'Gmail, English, wrapped',
    'On Mon, Jan 4, 2027 at 9:15\u202fAM Example Machines Service <\nservice@maker.example> wrote:',
  ],
  [
    'Gmail, German, wrapped',
    'Am Mo., 4. Jan. 2027 um 09:15 Uhr schrieb Example Machines <\nservice@maker.example>:',
  ],
  [
    'Gmail on Android, German',
    'Example Machines <service@maker.example> schrieb am Mo., 4. Jan. 2027,\n09:15:',
  ],
  [
    'Gmail on Android, German, wrapped in the date',
    'Example Machines Kundendienst <service@maker.example> schrieb am Mo., 4.\nJan. 2027, 09:15:',
  ],
  [
    'Gmail, French',
    'Le lun. 4 janv. 2027 à 09:15, Service <service@maker.example> a\nécrit\u00a0:',
  ],
  [
    'Gmail, Spanish',
    'El lun, 4 ene 2027 a las 9:15, Service (<service@maker.example>)\nescribió:',
  ],
  [
    'Gmail, Russian',
    'пн, 4 янв. 2027 г. в 09:15, Service <service@maker.example>:',
  ],
  [
    'Gmail, Polish, wrapped',
    'pon., 4 sty 2027 o 09:15 Example Machines <service@maker.example>\nnapisał(a):',
  ],
  ['Gmail, Japanese', '2027年1月4日(月) 9:15 Service <service@maker.example>:'],
  ['Thunderbird, German', 'Am 04.01.27 um 09:15 schrieb Service:'],
  ['Thunderbird, Italian', 'Il 04/01/2027 09:15, Service ha scritto:'],
])('removes the attribution and quotation of %s', (_, attribution) => {
  const text = `${ANSWER}\n\n${attribution}\n\n> What is the pressure?\n>\n> Regards`;
  expect(removeQuotes(text)).toBe(ANSWER);
});

test.each([
  [
    'Outlook, English',
    '-----Original Message-----\nFrom: Service\nSent: Monday, January 4, 2027 9:15 AM\nTo: Operator\nSubject: RE: Ram',
  ],
  [
    'Outlook, German',
    'Von: Service <service@maker.example>\nGesendet: Montag, 4. Januar 2027 09:15\nAn: Operator\nBetreff: AW: Ram',
  ],
  [
    'Exchange on the web, French',
    '________________________________\nDe\u00a0: Service\nEnvoyé\u00a0: lundi 4 janvier 2027 09:15\nÀ\u00a0: Operator\nObjet\u00a0: RE: Ram',
  ],
  [
    'Outlook, Spanish',
    'De: Service\nEnviado el: lunes, 4 de enero de 2027 9:15\nPara: Operator\nAsunto: RE: Ram',
  ],
  [
    'Outlook, Chinese',
    '发件人: Service\n发送时间: 2027年1月4日 9:15\n收件人: Operator\n主题: 答复: Ram',
  ],
  [
    'Outlook for Mac',
    'On 1/4/27, 9:15 AM, "Service" <service@maker.example> wrote:',
  ],
])('removes the unprefixed quotation of %s', (_, introduction) => {
  const text = `${ANSWER}\n\n${introduction}\n\nWhat is the pressure?`;
  expect(removeQuotes(text)).toBe(ANSWER);
});

const ATTRIBUTION = 'On 04/01/2027 09:15, Service wrote:';
const OUTLOOK_HEADERS =
  'From: Service\nSent: Monday\nTo: Operator\nSubject: Ram';

test('fault 11: keeps text directly under a quotation', () => {
  expect(removeQuotes(`${ATTRIBUTION}\n> Pressure?\n${ANSWER}`)).toBe(ANSWER);
});

test('fault 11: keeps every answer between quotations', () => {
  const text = `Hello,\n\n${ATTRIBUTION}\n> Pressure?\n180 bar\n> Oil level?\nFull\n\n> Regards\nThanks`;
  expect(removeQuotes(text)).toBe('Hello,\n\n180 bar\n\nFull\n\nThanks');
});

test('fault 11: keeps an Outlook quotation that is said to hold answers', () => {
  const text = `My answers are below.\n\n${OUTLOOK_HEADERS}\n\nPressure? 180 bar`;
  expect(removeQuotes(text)).toBe(text);
});

test('"below" before a number is no hint of inline answers', () => {
  const answer = 'It drops below 50 bar.';
  expect(removeQuotes(`${answer}\n\n${OUTLOOK_HEADERS}\n\nPressure?`)).toBe(
    answer,
  );
});

test('keeps a dated sentence directly above the attribution', () => {
  const answer = 'On 3/1/2027 at 22:10 it stopped again';
  expect(removeQuotes(`${answer}\n${ATTRIBUTION}\n> When?`)).toBe(answer);
});

test.each([
  ['a measurement', 'The gauge shows\n> 200 bar\nat start.'],
  ['a dated log heading', 'Log of 2027-01-04 09:15:\nE-42 overload'],
  ['a range', 'From: 10 bar\nTo: 180 bar\nDuration: 3 s'],
  ['a mail that is only a quotation', '> What is the pressure?\n> Regards'],
])('leaves %s unchanged', (_, text) => {
  expect(removeQuotes(text)).toBe(text);
});
