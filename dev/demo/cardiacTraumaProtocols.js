// Fictional protocols for demonstration. Not for patient care.
const { buildItem, formatItemLink } = require('./builders');
const { buildProtocol } = require('./protocolBuilder');

const CARDIAC_TRAUMA_PROTOCOLS = [
  buildProtocol('C-1', 'Cardiac arrest', {
    tags: ['CPR', 'VF', 'Asystole'],
    manualChapter: 'Cardiac arrest',
    assessment: [
      '- Unresponsive, with no pulse in 10 seconds',
      '- Down time, bystander CPR and any DNR order',
    ],
    treatment: [
      '1. Start compressions at **100–120** a minute.',
      '2. Check the rhythm every 2 minutes.',
      `3. Get IV or ${formatItemLink('Intraosseous access')} and give epinephrine.`,
      '',
      '> Keep every pause under 10 seconds.',
    ],
    doses: [['Epinephrine', 'adultArrest', 'pediatricArrest']],
    sections: [
      {
        heading: 'VF or pulseless VT',
        providerLevel: 'Paramedic',
        lines: [
          '1. Shock, then resume compressions at once.',
          '2. After the third shock, give amiodarone.',
        ],
        doses: [
          ['Defibrillation', 'adult', 'pediatricFirst', 'pediatricLater'],
          ['Amiodarone', 'adult', 'pediatric'],
        ],
      },
      {
        heading: 'Reversible causes',
        lines: [
          '| Cause | Clue | Action |',
          '|---|---|---|',
          '| Hypoxia | Cyanosis | Ventilate |',
          '| Hypovolemia | Bleeding | Fluid bolus |',
          `| Tension pneumothorax | Absent breath sounds | ${formatItemLink('Chest decompression')} |`,
        ],
      },
    ],
  }),
  buildProtocol('C-2', 'Chest pain', {
    tags: ['STEMI', 'ACS'],
    assessment: [
      '- Get a 12-lead within **10 minutes** and transmit it',
      '- Repeat it whenever symptoms change',
    ],
    treatment: [
      '1. Give aspirin.',
      '2. If systolic pressure is over 100, give nitroglycerin.',
      '3. For a STEMI, call the alert and place pads.',
    ],
    doses: [
      ['Aspirin', 'adult'],
      ['Nitroglycerin', 'adult'],
    ],
  }),
  buildProtocol('C-3', 'Bradycardia', {
    assessment: [
      '- Rate under 50 with hypotension, confusion or chest pain',
      '- In a child, treat hypoxia first',
    ],
    treatment: [
      '1. Give atropine.',
      `2. With no response, start ${formatItemLink('Transcutaneous pacing')} and sedate.`,
    ],
    doses: [
      ['Atropine', 'adult', 'pediatric'],
      ['Midazolam', 'adultPacing'],
    ],
  }),
  buildProtocol('C-4', 'Narrow-complex tachycardia', {
    tags: ['SVT'],
    assessment: ['- Regular rate over 150, or over 220 in an infant'],
    treatment: [
      '1. Try a modified Valsalva maneuver.',
      '2. Give adenosine while you record a strip.',
      '',
      '> Cardiovert an unstable patient without delay.',
    ],
    doses: [['Adenosine', 'adultFirst', 'adultSecond', 'pediatricFirst']],
  }),
  buildProtocol('T-1', 'Hemorrhage control', {
    tags: ['Bleeding'],
    assessment: ['- Sweep for bleeding before you assess the airway'],
    treatment: [
      '1. Apply direct pressure.',
      `2. For a limb, go to ${formatItemLink('Tourniquet application')}.`,
      '3. Pack junctional wounds and keep the patient warm.',
    ],
    doses: [['Normal saline', 'adult', 'pediatric']],
  }),
  buildProtocol('T-2', 'Chest trauma', {
    manualChapter: 'Chest trauma',
    assessment: ['- Breath sounds, chest rise and open wounds'],
    treatment: [
      '1. Cover an open wound with a vented seal.',
      `2. For absent breath sounds with shock, go to ${formatItemLink('Chest decompression')}.`,
    ],
  }),
  buildProtocol('T-3', 'Burns', {
    assessment: [
      '- Count only partial- and full-thickness burns',
      '- Look for soot, hoarseness and singed hair',
    ],
    treatment: [
      '1. Stop the burning and remove jewelry.',
      '2. Cover with a dry sheet and keep the patient warm.',
      `3. Follow ${formatItemLink('Pain management')}.`,
    ],
  }),
  buildItem('protocol', 'Trauma triage and destination', {
    referenceCode: 'T-10',
    category: 'Trauma',
    manualChapter: 'Trauma triage',
  }),
];

module.exports = { CARDIAC_TRAUMA_PROTOCOLS };
