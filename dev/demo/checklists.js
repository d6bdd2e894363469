const { buildItem } = require('./builders');

const buildChecklist = (
  mode,
  format,
  category,
  title,
  checklistItems,
  fields,
) =>
  buildItem('checklist', title, {
    mode,
    format,
    category,
    checklistItems,
    ...fields,
  });

const CHECKLISTS = [
  buildChecklist(
    'medical',
    'sequential',
    'Patient care',
    'Intubation time-out',
    [
      'Preoxygenate for 3 minutes',
      'Suction is on and in reach',
      'Capnography is connected',
      'Tube, bougie and backup airway are out',
      'Patient is positioned ear to sternal notch',
      'Say the failed-airway plan aloud',
    ],
  ),
  buildChecklist('medical', 'standard', 'Daily', 'Ambulance daily check', [
    'Main oxygen is over 500 psi',
    'Portable oxygen is over 1,000 psi',
    'Monitor passes its self-test',
    'Spare batteries are charged',
    'Suction holds a vacuum',
    'Drug box seal is intact',
    'Glucometer passes its control test',
    'Pediatric bag is sealed',
    'Stretcher locks in the mount',
    'Sharps container is under the fill line',
  ]),
  buildChecklist('medical', 'standard', 'Patient care', 'Refusal of care', [
    'Patient is an adult with capacity',
    'Full vital signs are recorded',
    'Risks are explained and repeated back',
    'Patient knows to call 911 again',
    'Patient and witness have signed',
  ]),
  buildChecklist(
    'medical',
    'reference',
    'Patient care',
    'Trauma handoff (MIST)',
    [
      'Mechanism and time of injury',
      'Injuries found or suspected',
      'Signs: lowest pressure, highest pulse, GCS',
      'Treatment given and the response',
    ],
  ),
  buildChecklist('operations', 'sequential', 'Daily', 'SCBA daily check', [
    'Cylinder is full',
    'Harness and straps intact',
    'Facepiece clean and sealed',
    'Open the valve and compare both gauges',
    'PASS alarm sounds',
    'Bypass valve works',
    'Low-air alarm sounds',
  ]),
  buildChecklist('operations', 'standard', 'Daily', 'Engine morning check', [
    'Fuel is over three quarters',
    'Oil and coolant are in range',
    'Tires and lug nuts look sound',
    'Lights and siren work',
    'Air brakes pass the leak test',
    'Water and foam tanks are full',
    'Pump engages and primes',
    'Saws start',
    'Portable radios are charged',
  ]),
  buildChecklist(
    'operations',
    'sequential',
    'On scene',
    'Helicopter landing zone',
    [
      'Choose level ground, 100 by 100 feet',
      'Walk it for wires and debris',
      'Mark the four corners',
      'Give the pilot the wind and hazards',
      'Keep everyone 200 feet back',
    ],
  ),
  buildChecklist(
    'operations',
    'reference',
    'On scene',
    'Mayday report (LUNAR)',
    ['Location', 'Unit', 'Name', 'Assignment and air', 'Resources needed'],
  ),
  buildChecklist(
    'operations',
    'standard',
    'Seasonal',
    'Brush truck season start',
    [
      'Fire shelters are inspected',
      'Portable pump starts',
      'Hand tools are sharp',
    ],
    { status: 'draft' },
  ),
];

module.exports = { CHECKLISTS };
