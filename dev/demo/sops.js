const { buildItem, formatItemLink } = require('./builders');

const CATEGORIES_BY_SERIES = {
  1: 'Command',
  2: 'Fireground',
  3: 'Safety',
  4: 'Special operations',
};

const buildSop = (referenceCode, title, linesByHeading, fields) =>
  buildItem('sop', title, {
    mode: 'operations',
    referenceCode,
    category: CATEGORIES_BY_SERIES[referenceCode[0]],
    sections: Object.entries(linesByHeading).map(([heading, lines]) => ({
      heading,
      lines,
    })),
    ...fields,
  });

const SOPS = [
  buildSop('101', 'Establishing command', {
    Purpose: [
      'One person is in charge of every incident from the first arrival.',
    ],
    'Initial report': [
      '1. Unit and address',
      '2. Building size, type and conditions',
      '3. Strategy: **offensive** or **defensive**',
      '4. Command name and location',
    ],
    Transfer: ['Transfer command face to face and announce it on the radio.'],
  }),
  buildSop(
    '102',
    'Personnel accountability',
    {
      Passports: [
        'Each officer hands the crew passport to command before entering the hazard zone.',
      ],
      'When to call a PAR': [
        '- Every 20 minutes',
        '- At a change of strategy',
        '- After a collapse, flashover or mayday',
      ],
    },
    { tags: ['PAR'] },
  ),
  buildSop('110', 'Radio channels', {
    Assignments: [
      '| Channel | Use |',
      '|---|---|',
      '| 1 | Dispatch |',
      '| 2 and 3 | Fireground |',
      '| 4 | Medical control |',
      '| 7 | Air ambulance |',
    ],
  }),
  buildSop('201', 'Residential structure fire', {
    'First engine': [
      '1. Give the initial report and walk all four sides.',
      '2. Stretch an attack line.',
      '3. Control the door until the line is charged.',
      '',
      '> Two in, two out, unless there is a known rescue.',
    ],
    'Second engine': ['Secure a water supply and stretch a backup line.'],
    Truck: ['Force entry, search, and ventilate **on the order of command**.'],
    Medic: [
      `Stage with a clear exit and set up ${formatItemLink('Firefighter rehab')}.`,
    ],
  }),
  buildSop(
    '202',
    'Mayday',
    {
      'When to call': [
        'Call at once if you are lost, trapped, injured or low on air.',
      ],
      Firefighter: [
        '1. Say "Mayday" three times.',
        `2. Give the ${formatItemLink('Mayday report (LUNAR)')}.`,
        '3. Turn on your PASS alarm and light.',
      ],
      Command: [
        '1. Send the rapid intervention team.',
        '2. Request another alarm.',
        '3. Keep water on the fire and call a PAR.',
      ],
    },
    { tags: ['RIT'] },
  ),
  buildSop(
    '205',
    'Electric vehicle fire',
    {
      Approach: [
        'Approach from uphill and upwind, and chock the wheels.',
        '',
        '> Never cut an orange cable.',
      ],
    },
    { status: 'draft' },
  ),
  buildSop('301', 'Firefighter rehab', {
    'When to report': ['After two cylinders or 40 minutes of hard work.'],
    Release: ['- At least 20 minutes of rest', '- Pulse <100 and no symptoms'],
  }),
  buildSop('302', 'Highway incidents', {
    Blocking: [
      'Park the engine at an angle and take the incident lane plus one.',
    ],
    Visibility: [
      'Everyone not fighting fire wears a vest.',
      '',
      '> Never turn your back on traffic.',
    ],
  }),
  buildSop('401', 'Carbon monoxide alarm', {
    Response: [
      `Evacuate, ask about symptoms, then enter with the ${formatItemLink('Four-gas meter')}.`,
      '',
      '> Wear SCBA at 35 ppm or more.',
    ],
  }),
  buildSop('402', 'Swift water rescue', {
    Priorities: [
      'Talk, reach, throw, row. Only technicians enter the water.',
      '',
      '> No turnout gear within 10 feet of the water.',
    ],
  }),
];

module.exports = { SOPS };
