import { expect, test } from 'vitest';
import { createAnonymizer } from '@server/knowledge/fromTicket/anonymizer';

const IDENTIFIERS = {
  personNames: ['Max Müller', "Anne-Marie O'Neil", '王伟', 'Juan de la Cruz'],
  customerName: 'Hartwell Foods GmbH & Co. KG',
  site: 'Hall 3 (East)',
  serials: ['SN-001/A'],
};
const anonymizeText = createAnonymizer(IDENTIFIERS, 'en');

test.each([
  ['max müller saw it', '[name] saw it'],
  ['Müller saw it', '[name] saw it'],
  ['Mu\u0308ller saw it', '[name] saw it'],
  ['Anne Marie O’Neil saw it', '[name] saw it'],
  ['请联系王伟处理', '请联系[name]处理'],
  ['thanks max, it runs', 'thanks [name], it runs'],
  ['Frau Dr. Schmidt saw it', '[name] saw it'],
  ['It is at Hartwell Foods.', 'It is at [customer].'],
  ['It is at Hartwell.', 'It is at [customer].'],
  ['Serial sn001a stops', 'Serial [serial] stops'],
  ['It is in hall 3 east', 'It is in [address]'],
  ['Mail max.mueller@plant.example now', 'Mail [e-mail] now'],
  ['Ring +49 30 901820 today', 'Ring [phone] today'],
  ['Tel. 12 34 56', 'Tel. [phone]'],
  ['Ship to 12 Mill Road, Leeds today', 'Ship to [address] today'],
  ['An Industriestraße 5, 70565 Stuttgart senden', 'An [address] senden'],
  ['Lo vio la Sra. Ortega', 'Lo vio la [name]'],
  ['Lo vio Cruz', 'Lo vio [name]'],
  ['Vu par M. Lefèvre', 'Vu par [name]'],
  ['Visto dal sig. Bianchi', 'Visto dal [name]'],
  ['Móvil: 612 345 678', 'Móvil: [phone]'],
  ['Appelez le 01.99.00.12.34 demain', 'Appelez le [phone] demain'],
  ['Enviar a calle de la Industria, 5, 28013 Madrid', 'Enviar a [address]'],
  ['Livrer au 12 rue de l’Usine, 69007 Lyon', 'Livrer au [address]'],
  ['Spedire in Via Enrico Fermi 12, 20121 Milano', 'Spedire in [address]'],
])('replaces the identifier in %j', (message, expected) => {
  expect(anonymizeText(message)).toBe(expected);
});

test.each([
  'Dear Mr Jones,\nReplace the seal.\nKind regards,\nPat Lee\nService desk',
  'Hallo Herr Weber,\n\nReplace the seal.\n\nMit freundlichen Grüßen\nPat Lee',
  'Hi Sam, Replace the seal.\r\nCheers, Pat\r\n',
  'Buenos días a todos:\nReplace the seal.\nUn saludo,\nPat Lee',
  'Bonjour Mme Lefèvre,\nReplace the seal.\nBien cordialement,\nPat Lee',
  'Gentile Sig. Bianchi,\nReplace the seal.\nCordiali saluti\nPat Lee',
])('strips the greeting and signature of %j', message => {
  expect(anonymizeText(message)).toBe('Replace the seal.');
});

test.each([
  'Set the max pressure to 180 bar.',
  'Order part 4711-0815-22 or 3021456789.',
  'Fault E-04 appears at 1450 rpm since 2026-03-01.',
  'Use 0.05 mm shims and M12 x 1.5 bolts.',
  'Regards the valve: replace it.\nThen bleed the line.',
  'La bomba pierde aceite. De momento funciona.',
])('keeps the technical text %j', message => {
  expect(anonymizeText(message)).toBe(message);
});

test('replaces nothing when no identifier is known', () => {
  const empty = { personNames: [''], customerName: '', site: '', serials: [] };
  expect(createAnonymizer(empty, 'en')('Replace the seal.')).toBe(
    'Replace the seal.',
  );
});

test("writes placeholders in the author's language", () => {
  expect(createAnonymizer(IDENTIFIERS, 'de')('Bei Hartwell')).toBe(
    'Bei [Kunde]',
  );
});
