import { writeFile } from 'node:fs/promises';
import bwipjs from 'bwip-js/node';

export type Symbology =
  | 'qrcode'
  | 'datamatrix'
  | 'code128'
  | 'code39'
  | 'gs1datamatrix';

const WIDTH = 1280;
const HEIGHT = 720;
const BAR_HEIGHT_IN_MODULES = 40;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** The symbol as rows of modules, 1 for dark. */
function modulesOf(text: string, symbology: Symbology): number[][] {
  const [symbol] = bwipjs.raw(symbology, text, {});
  if ('pixs' in symbol) {
    return Array.from({ length: symbol.pixy }, (_, y) =>
      symbol.pixs.slice(y * symbol.pixx, (y + 1) * symbol.pixx),
    );
  }
  const row = symbol.sbs.flatMap((width, index) =>
    Array(width).fill(index % 2 === 0 ? 1 : 0),
  );
  return Array(BAR_HEIGHT_IN_MODULES).fill(row);
}

function drawCentred(rows: number[][]): Buffer {
  const columns = rows[0].length;
  const scale = Math.floor(
    Math.min((WIDTH * 0.8) / columns, (HEIGHT * 0.3) / rows.length),
  );
  const left = Math.floor((WIDTH - columns * scale) / 2);
  const top = Math.floor((HEIGHT - rows.length * scale) / 2);
  const picture = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 0; y < rows.length * scale; y++) {
    for (let x = 0; x < columns * scale; x++) {
      if (rows[Math.floor(y / scale)][Math.floor(x / scale)]) {
        picture[(top + y) * WIDTH + left + x] = BLACK;
      }
    }
  }
  return picture;
}

/** Writes a still .y4m video of a plate: a code that carries the text, or rows of pixels, 1 for dark. */
export async function writePlateVideo(
  file: string,
  plate: string | number[][],
  symbology: Symbology = 'qrcode',
): Promise<void> {
  await writeFile(file, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    drawCentred(
      typeof plate === 'string' ? modulesOf(plate, symbology) : plate,
    ),
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
}

/** Makes Chromium's camera show the file, which it reads each time the camera opens. */
export const fakeCameraArgs = (file: string): string[] => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];
