import { expect, test } from 'vitest';
import { findMeasurements } from '@server/manuals/chat/measurements';

test.each([
  ['IP 20 units need 100 mm above and below.', ['100 mm']],
  ['Tighten the M8 bolts to 45Nm, then wait 4 minutes.', ['45Nm', '4 minutes']],
  ['Examine them every 40 - 50 hours.', ['40 - 50 hours']],
  ['It works from −10 to +40 °C.', ['−10 to +40 °C']],
  ['Die Fläche beträgt 3,2 x 3,4 m.', ['3,2 x 3,4 m']],
  ['The spindle turns at 12 000 rpm.', ['12 000 rpm']],
  ['Use a 1 1/2 inch pipe.', ['1 1/2 inch']],
  ['使用周囲温度 0 ～ +40 °C', ['0 ～ +40 °C']],
  ['Repeat step 2 a second time.', []],
  ['The rail weighs 12 kg/m.', []],
  ['The gap is .5 mm.', []],
])('"%s" has the measurements %j', (text, expected) => {
  expect(findMeasurements(text)).toEqual(expected);
});
