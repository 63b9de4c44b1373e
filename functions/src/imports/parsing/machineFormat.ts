import { compact } from 'es-toolkit';
import { nameSchema } from '@models/common/Fields';
import { DATE_ORDERS, type DateOrder } from '@models/imports/ImportOptions';
import type { MachineRow } from '@models/imports/ImportPreview';
import { machineFieldsSchema } from '@models/machines/MachineOperations';
import { nameKeyOf } from '@models/machines/Named';
import { type ColumnParser, createColumnParser } from './conventions';
import { parseDate } from './dates';
import type { FieldReader } from './fieldReader';
import type { RowFormat } from './rowFormat';

function readInstallDate(
  reader: FieldReader,
  dates: ColumnParser<DateOrder>,
): string | null {
  const text = reader.getText('installDate');
  if (!text) {
    return null;
  }
  const [date, otherDate] = dates.listValues(text);
  return otherDate
    ? reader.rejectField('installDate', 'ambiguousDate')
    : date ?? reader.rejectField('installDate', 'invalidDate');
}

export const machineFormat: RowFormat<MachineRow> = {
  createParser(readers, { dateOrder }) {
    const dateCells = readers.map(reader => ({
      line: reader.line,
      text: reader.getText('installDate'),
    }));
    const dates = createColumnParser(
      dateCells,
      DATE_ORDERS,
      parseDate,
      dateOrder,
    );
    return {
      questions: { dateOrder: dates.ambiguity },
      parseRow: reader => ({
        serial: reader.readKey('serial', machineFieldsSchema.shape.serial),
        model: reader.readName('model', nameSchema),
        customer: reader.getText('customer')
          ? reader.readName('customer', nameSchema)
          : null,
        installDate: readInstallDate(reader, dates),
        site: reader.readName('site', machineFieldsSchema.shape.site),
      }),
    };
  },

  getKey: ({ serial }) => serial,

  // A line without a customer makes no statement about the owner.
  isConflict: (existing, incoming) =>
    nameKeyOf(existing.model) !== nameKeyOf(incoming.model) ||
    (incoming.customer !== null &&
      nameKeyOf(existing.customer ?? '') !== nameKeyOf(incoming.customer)),

  describeRow: ({ model, customer }) => compact([model, customer]).join(', '),
};
