import { expect, test } from 'vitest';
import { LANGUAGES } from '@models/common/Language';
import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  NO_HEADER,
} from '@models/imports/ImportOptions';
import { IMPORT_STRINGS } from '@models/imports/ImportStrings';
import { guessColumns } from '@server/imports/parsing/guessColumns';
import { parseFile } from '../../support/spreadsheets';

/** The guessed header of each field, in the order of IMPORT_FIELDS. */
function guessHeaders(kind, headers: string[]) {
  const columns = guessColumns(kind, headers);
  return IMPORT_FIELDS[kind].map(field => headers[columns[field]]);
}

test.each([
  ['machines', 'S/N;Machine Type;Customer Name;Commissioned;Location'],
  ['machines', 'serialNumber;modelName;customer_name;installDate;site'],
  ['machines', 'Serien-Nr.;Typ;Kunde;Inbetriebnahme;Standort'],
  ['machines', 'N.º de serie;Modelo;Razón social;Puesta en marcha;Ubicación'],
  ['machines', 'N° de série;Modèle;Nom du client;Mise en service;Emplacement'],
  ['machines', 'N. matricola;Modello;Ragione sociale;Data installazione;Sede'],
  ['parts', 'Part #;Description;Unit price (EUR);Currency;Qty on hand'],
  ['parts', 'Art.-Nr.;Bezeichnung;VK-Preis;Währung;Lagerbestand'],
  ['parts', 'Código;Descripción;PVP;Divisa;Existencias'],
  ['parts', 'Réf.;Libellé;Prix HT;Devise;Quantité en stock'],
  ['parts', 'Cod. art.;Descrizione;Prezzo listino;Valuta;Giacenza'],
])('maps the %s headers %s', (kind, line) => {
  const headers = line.split(';');
  expect(guessHeaders(kind, headers.toReversed())).toEqual(headers);
});

test.each(LANGUAGES)("maps the app's own field names in %s", language => {
  for (const kind of IMPORT_KINDS) {
    const headers = IMPORT_FIELDS[kind].map(
      field => IMPORT_STRINGS[language].fields[field],
    );
    expect(guessHeaders(kind, headers)).toEqual(headers);
  }
});

test.each([
  ['machines', ['Number', 'Customer No.', 'Model year', 'Installed by']],
  ['parts', ['Qty', 'Stock Material', 'Total price', 'Vendor part no']],
])('leaves similar %s headers unmapped', (kind, headers) => {
  expect(guessColumns(kind, headers)).toEqual({});
});

test('prefers the part number to the position in a bill of materials', () => {
  expect(guessColumns('parts', ['ITEM NO.', 'Part Num'])).toEqual({
    number: 1,
  });
});

test('a chosen column overrides the guess', () => {
  const chosen = { serial: 3, customer: null };
  expect(
    guessColumns('machines', ['Serial', 'Model', 'Customer', 'Tag'], chosen),
  ).toEqual({ ...chosen, model: 1 });
});

test('reads the first line as data when there is no header', async () => {
  const options = { headerLine: NO_HEADER, columns: { serial: 0, model: 1 } };
  const { rows } = await parseFile('machines', '1,Press\n2,Saw', options);
  expect(rows.map(row => row.serial)).toEqual(['1', '2']);
});
