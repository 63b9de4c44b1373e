import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serializeExport } from '@models/history/HistoryExport';
import { writeStep } from '../../../dev/cad/writeStep';
import { manualPdf } from '../../../dev/sample/manualPdf';
import { createAssembly, createBlock } from '../cad';
import { createExport } from '../history';

/** Enough pages for the reader to use its worker threads. */
const MANUAL_PAGE_COUNT = 16;

/** One call of each command that needs no server, and part of its first result. */
export const CLI_EXAMPLES = [
  {
    args: ['ask', '--manuals=.', '--questions=.'],
    expected: {
      answered: true,
      citations: [{ file: 'press.pdf', page: MANUAL_PAGE_COUNT }],
    },
  },
  {
    args: ['cad', 'unit.step'],
    expected: { parts: [{ name: 'Pin', quantity: 1 }] },
  },
  {
    args: ['import', 'machines', 'machines.csv'],
    expected: {
      accepted: [{ serial: '007', model: 'Press' }],
      rejected: [{ line: 3, reason: 'Model is missing.' }],
    },
  },
  { args: ['mail', 'request.eml'], expected: { subject: 'Oil leak' } },
  { args: ['sla', 'sla.cases'], expected: { due: '2027-03-01T10:30:00Z' } },
  { args: ['verify', 'history.export'], expected: { valid: true, events: 3 } },
];

export async function writeCliExampleFiles(directory: string) {
  const files = {
    'press.pdf': await manualPdf([
      ...Array(MANUAL_PAGE_COUNT - 1).fill([]),
      'Change the oil every 2000 hours.',
    ]),
    'questions.json': JSON.stringify({
      files: ['press.pdf'],
      questions: [{ id: 'oil', question: 'How often do I change the oil?' }],
    }),
    'unit.step': writeStep(createAssembly('Unit', createBlock('Pin'))),
    'machines.csv': 'Serial,Model\n007,Press\n008,',
    'request.eml': 'From: operator@example.test\nSubject: Oil leak\n\nHello',
    'sla.cases': JSON.stringify([
      {
        id: 'a',
        kind: 'due',
        calendar: null,
        start: '2027-03-01T09:00:00Z',
        minutes: 90,
      },
    ]),
    'history.export': serializeExport(createExport(3)),
  };
  await mkdir(directory, { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(directory, name), content);
  }
}

/** Throws unless every line is JSON. */
export const parseJsonLines = (text: string) =>
  text
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
