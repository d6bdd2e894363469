const { buildItem, formatItemLink } = require('./builders');

const buildGuide = (mode, category, title, sections) =>
  buildItem('equipment', title, { mode, category, sections });

const EQUIPMENT_GUIDES = [
  buildGuide('medical', 'Cardiac', 'Cardiac monitor', [
    {
      heading: 'Overview',
      image: 'monitor',
      lines: [
        'Every medic unit carries one monitor, two batteries and two sets of pads.',
      ],
    },
    {
      heading: 'Pad placement',
      image: 'padPlacement',
      lines: [
        '- One pad under the right collarbone',
        '- One pad on the left side, below the armpit',
        '',
        '> Keep pads an inch away from an implanted device.',
      ],
    },
    {
      heading: 'Troubleshooting',
      lines: [
        '| Message | Fix |',
        '|---|---|',
        '| Check pads | Dry the skin and press the edges |',
        '| Leads off | Replace the electrodes |',
        '| No CO₂ | Replace the sampling line |',
      ],
    },
  ]),
  buildGuide('medical', 'Cardiac', 'Mechanical CPR device', [
    {
      heading: 'Fitting',
      lines: [
        '1. Slide the back plate in during a rhythm check.',
        '2. Lock both legs and lower the cup to the sternum.',
        '3. Mark the cup position on the skin.',
        '',
        '> Adults only.',
      ],
    },
  ]),
  buildGuide('medical', 'Airway', 'Portable suction', [
    {
      heading: 'Daily test',
      lines: [
        'Block the tubing. The gauge must reach **300 mmHg** within 4 seconds.',
      ],
    },
    {
      heading: 'After use',
      lines: [
        'Replace the canister and tubing, then return the unit to its charger.',
      ],
    },
  ]),
  buildGuide('medical', 'Patient handling', 'Powered stretcher', [
    {
      heading: 'Limits',
      lines: ['Rated to 700 lb. Roll it at waist height with two people.'],
    },
    {
      heading: 'Dead battery',
      lines: ['Lift both ends, pull the red release and lower it by hand.'],
    },
  ]),
  buildGuide('operations', 'Protective equipment', 'SCBA', [
    {
      heading: 'Overview',
      image: 'cylinder',
      lines: [
        '4,500 psi cylinders, rated for 45 minutes. Refill under **4,050 psi**.',
      ],
    },
    {
      heading: 'Display',
      lines: [
        '| Lights | Air left |',
        '|---|---|',
        '| Two green | Full |',
        '| One green | Three quarters |',
        '| Amber | Half |',
        '| Red | One third |',
      ],
    },
    {
      heading: 'Care',
      lines: [
        `Run the ${formatItemLink('SCBA daily check')} at each shift change and after every use.`,
      ],
    },
  ]),
  buildGuide('operations', 'Detection', 'Four-gas meter', [
    {
      heading: 'Start-up',
      lines: ['Zero it in fresh air, away from exhaust.'],
    },
    {
      heading: 'Alarms',
      lines: [
        '| Gas | Alarm |',
        '|---|---|',
        '| O₂ | <19.5% |',
        '| CO | 35 ppm |',
        '| H₂S | 10 ppm |',
        '| LEL | 10% |',
      ],
    },
  ]),
  buildGuide('operations', 'Detection', 'Thermal imaging camera', [
    {
      heading: 'Use',
      lines: [
        'Scan low, then high, then behind you.',
        '',
        '> It cannot see through glass or water.',
      ],
    },
  ]),
  buildGuide('operations', 'Rescue', 'Hydraulic cutter and spreader', [
    {
      heading: 'Before cutting',
      lines: [
        '1. Stabilize the vehicle.',
        '2. Strip the trim and look for airbag inflators.',
        '3. Put hard protection between the tool and the patient.',
      ],
    },
  ]),
];

module.exports = { EQUIPMENT_GUIDES };
