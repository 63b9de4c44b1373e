import type { PagePart } from './manualPdf';

/** Written for the sample. The press does not exist, and no value here is meant for a real one. */
export const PRESS_MANUAL: PagePart[][] = [
  [
    { heading: 'Hydraulic press HP 250 and HP 400' },
    { heading: 'Operating and maintenance manual', level: 2 },
    'Read this manual before you install, operate or service the press, and keep it with the machine.',
  ],
  [
    { heading: '1 Safety' },
    'WARNING: The ram can crush hands. Never reach into the tool space while the pump is running.',
    { heading: '1.1 Protective equipment', level: 2 },
    'Wear safety glasses, safety shoes and hearing protection. Wear cut-resistant gloves when you handle dies or sheet metal.',
    { heading: '1.2 Emergency stop', level: 2 },
    'There is a red emergency stop button on the control panel and one at the rear guard. To restart after an emergency stop, turn the button clockwise to release it, then press RESET for 2 seconds.',
  ],
  [
    { heading: '2 Technical data' },
    {
      header: ['Item', 'HP 250', 'HP 400'],
      rows: [
        ['Pressing force', '2500 kN', '4000 kN'],
        ['Maximum working pressure', '250 bar', '280 bar'],
        ['Ram stroke', '400 mm', '500 mm'],
        ['Motor power', '18.5 kW', '30 kW'],
        ['Oil tank capacity', '320 l', '480 l'],
        ['Weight', '7800 kg', '12400 kg'],
        ['Noise level', '76 dB(A)', '79 dB(A)'],
      ],
    },
  ],
  [
    { heading: '3 Installation' },
    { heading: '3.1 Site', level: 2 },
    'Leave a clearance of 800 mm behind the press, so that the oil cooler gets enough air. The ambient temperature must be between 5 °C and 40 °C.',
    { heading: '3.2 Anchoring', level: 2 },
    'Level the table to within 0.2 mm per metre. Tighten the four M24 anchor bolts crosswise to a torque of 420 Nm.',
    { heading: '3.3 Power supply', level: 2 },
    'The press needs a three-phase supply of 400 V at 50 Hz, protected by a 63 A slow-blow fuse.',
  ],
  [
    { heading: '4 Operation' },
    { heading: '4.1 Starting the press', level: 2 },
    {
      steps: [
        'Check that the oil level is between the two marks on the sight glass.',
        'Turn the main switch to I and press RESET.',
        'Press PUMP ON. Below an oil temperature of 15 °C, let the pump idle for 10 minutes.',
        'Hold both two-hand buttons to lower the ram.',
      ],
    },
    { heading: '4.2 Setting the working pressure', level: 2 },
    'Loosen the lock nut on valve V3. Turn the knob clockwise to raise the pressure; one turn adds about 20 bar. Tighten the lock nut again.',
  ],
  [
    { heading: '4.3 Changing the die', level: 2 },
    'WARNING: Insert the ram safety block before you work in the tool space.',
    {
      steps: [
        'Turn the key switch to SETUP and close the die at creep speed.',
        'Release the upper clamps, then raise the ram fully.',
        'Insert the safety block and slide the die onto the die cart.',
        'Slide in the new die and tighten the clamp bolts to 180 Nm.',
      ],
    },
  ],
  [
    { heading: '5 Maintenance' },
    { heading: '5.1 Maintenance schedule', level: 2 },
    {
      header: ['Task', 'Interval'],
      rows: [
        ['Test the light curtain with the test rod', 'Every shift'],
        ['Grease the ram guides with lithium grease NLGI 2', 'Every 40 hours'],
        ['Clean the oil cooler', 'Every 500 hours'],
        ['Replace the return filter', 'Every 1000 hours'],
        ['Change the hydraulic oil', 'Every 4000 hours'],
      ],
    },
    { heading: '5.2 Hydraulic oil', level: 2 },
    'Use only hydraulic oil of type HLP 46. Never mix oils from different makers.',
  ],
  [
    { heading: '5.3 Replacing the return filter', level: 2 },
    'CAUTION: Hot oil can scald. Let the press cool for 30 minutes first.',
    {
      steps: [
        'Switch off the press and lock the main switch.',
        'Unscrew the filter cover on top of the tank and lift out the element.',
        'Fit a new element, part number 40-1187, and a new O-ring.',
        'Tighten the filter cover to 45 Nm.',
      ],
    },
  ],
  [
    { heading: '6 Fault codes' },
    {
      header: ['Code', 'Meaning', 'Remedy'],
      widths: [61, 170, 220],
      rows: [
        ['E01', 'Oil level too low', 'Look for leaks, then top up the tank.'],
        [
          'E02',
          'Oil temperature above 65 °C',
          'Clean the oil cooler and check its fan.',
        ],
        ['E04', 'Return filter blocked', 'Replace the filter element.'],
        [
          'E07',
          'Light curtain interrupted',
          'Clean both lenses and align them until the green lamp is lit.',
        ],
        [
          'E11',
          'Pressure not reached in time',
          'Check the setting of valve V3.',
        ],
        [
          'E14',
          'Ram position sensor gives no signal',
          'Check plug X12. If the fault remains, call service.',
        ],
      ],
    },
  ],
];
