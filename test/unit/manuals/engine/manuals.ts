import { leaflet, source, steps, table, text } from './support';

export const LOCK_OUT =
  'WARNING: Lock out the main switch before opening the cover.';

export const mill = source([
  text(1, 'Safety', 'Wear safety glasses whenever the machine is running.'),
  text(
    2,
    'Installation',
    'Keep a clearance of 600 mm between the cabinet and the wall.',
  ),
  table(3, 'Technical data', [
    'Item | X200 | X200 S | X300',
    'Weight | 820 kg | 860 kg | 1150 kg',
    'Maximum spindle speed | 8000 rpm | 12000 rpm | 6000 rpm',
    'Supply voltage | 400 V | 400 V | 400 V',
  ]),
  steps(
    4,
    'Replacing the spindle belt',
    [
      '1. Remove the cover.',
      '2. Loosen the motor bolts and take off the old belt.',
    ],
    { warnings: [LOCK_OUT] },
  ),
  steps(5, 'Replacing the spindle belt', [
    '3. Fit the new belt.',
    '4. Tighten the motor bolts to 45 Nm.',
  ]),
  text(6, 'Vice', 'Tighten the vice clamps to 80 Nm.'),
  text(
    7,
    'Guideways',
    'Lubricate the guideways every 40 hours with ISO VG 68 oil.',
  ),
  text(
    8,
    'Tool changer',
    'Lubricate the tool changer monthly with lithium grease.',
  ),
  text(
    9,
    'Coolant',
    'The coolant tank holds 120 litres. Clean the coolant filter weekly.',
  ),
  table(10, 'Alarms', [
    'Code | Cause | Remedy',
    'E-03 | Door open | Close the door. See also E-04.',
    'E-04 | Air pressure low | Check the compressor.',
  ]),
  table(11, 'Alarms', [
    'Code | Cause | Remedy',
    'E-12 | Axis limit reached | Jog the axis back.',
    'E-14 | Spindle overheated | Let the spindle cool for 20 minutes.',
    'E-140 | Encoder cable broken | Call service.',
  ]),
  table(12, 'Spare parts', [
    'Item | Order no. | Description',
    '13 | 4 410 275 | Wiper strip',
    '15 | 731 508 | Door hinge',
  ]),
]);

export const press = leaflet([
  'This manual describes the hydraulic press.',
  'Only trained personnel may operate the press.',
  'Lift the press by the two eye bolts.',
  'The floor must carry 900 kg per square metre.',
  'Connect the press to a 400 V supply.',
  'Press the green button to start the pump.',
  'The emergency stop is on the right of the frame.',
  'Change the hydraulic oil every 2000 hours.',
  'The maximum working pressure is 250 bar.',
  'Clean the light curtain with a soft cloth.',
  'Store the press in a dry room.',
  'Tighten the ram bolts to 45 Nm.',
]);

export const kompressor = source([
  text(
    1,
    'Aufstellung',
    'Die Umgebungstemperatur muss zwischen 5 °C und 40 °C liegen.',
  ),
  text(
    2,
    'Wartung',
    'Der Ansaugfilter wird alle 500 Betriebsstunden gewechselt.',
  ),
  text(3, 'Wartung', 'Den Ölstand täglich am Schauglas prüfen.'),
  text(
    4,
    'Bedienung',
    'Der Arbeitsdruck wird mit dem Drehknopf am Regler eingestellt.',
  ),
  text(
    5,
    'Bedienung',
    'Das Kondensat nach jedem Einsatz aus dem Behälter ablassen.',
  ),
]);
