// Fictional protocols for demonstration. Not for patient care.
const { formatItemLink } = require('./builders');
const { buildProtocol } = require('./protocolBuilder');

const MEDICAL_PROTOCOLS = [
  buildProtocol('M-1', 'Anaphylaxis', {
    tags: ['Allergic reaction'],
    assessment: [
      '- Hives or swelling with wheezing, vomiting or hypotension',
      '- Trigger, time of exposure and any auto-injector use',
    ],
    treatment: [
      '1. Remove the trigger and give oxygen.',
      '2. Give epinephrine in the **outer thigh** first. Repeat in 5 minutes if needed.',
      '3. For hives, add diphenhydramine.',
      '',
      '> Do not delay epinephrine to start an IV.',
    ],
    doses: [
      ['Epinephrine', 'adultAnaphylaxis', 'pediatricAnaphylaxis'],
      ['Diphenhydramine', 'adult', 'pediatric'],
    ],
  }),
  buildProtocol('M-2', 'Hypoglycemia', {
    tags: ['Diabetic', 'Low blood sugar'],
    assessment: [
      '- Blood glucose <60 mg/dL with symptoms',
      '- Insulin pump, last meal and oral diabetes drugs',
    ],
    treatment: [
      '1. If the patient can swallow, give oral glucose.',
      '2. Otherwise give dextrose, or glucagon if there is no IV.',
      '3. Recheck glucose in ~5 minutes.',
    ],
    doses: [
      ['Dextrose 10%', 'adult', 'pediatric'],
      ['Glucagon', 'adult', 'pediatricSmall', 'pediatricLarge'],
    ],
  }),
  buildProtocol('M-4', 'Nausea and vomiting', {
    assessment: [
      '- Look for a cardiac, neurologic or diabetic cause',
      '- Get a 12-lead for patients over 50',
    ],
    treatment: [
      '1. Position the patient to protect the airway.',
      '2. Give ondansetron once.',
    ],
    doses: [['Ondansetron', 'adult', 'pediatric']],
  }),
  buildProtocol('M-6', 'Opioid overdose', {
    assessment: [
      '- Slow breathing, pinpoint pupils, drug paraphernalia',
      '- Check for patches and needles before you touch the patient',
    ],
    treatment: [
      '1. **Ventilate first.**',
      '2. Give naloxone until breathing is adequate, *not* until the patient is awake.',
      '3. Offer a leave-behind kit.',
    ],
    doses: [['Naloxone', 'adult', 'pediatric']],
  }),
  buildProtocol('M-8', 'Pain management', {
    assessment: [
      '- Record a pain score before and after each dose',
      '- Use the faces scale for children',
    ],
    treatment: [
      '1. Splint, elevate and apply cold.',
      '2. For a score of 5 or more, give **one** of:',
      '',
      '> Monitor SpO₂ and capnography after every dose.',
    ],
    doses: [
      ['Fentanyl', 'adult', 'pediatric'],
      ['Ketamine', 'adult'],
    ],
  }),
  buildProtocol('M-10', 'Sepsis', {
    assessment: [
      'Suspected infection with two or more of:',
      '',
      '| Sign | Threshold |',
      '|---|---|',
      '| Temperature | >38 °C or <36 °C |',
      '| Heart rate | >90 |',
      '| Respirations | >20 |',
      '| EtCO₂ | ≤25 mmHg |',
    ],
    treatment: [
      '1. Call a **sepsis alert**.',
      '2. Give a fluid bolus and reassess lung sounds.',
      '3. If MAP stays under 65, start norepinephrine.',
    ],
    doses: [
      ['Normal saline', 'adult', 'pediatric'],
      ['Norepinephrine', 'adult'],
    ],
  }),
  buildProtocol('M-12', 'Seizure', {
    tags: ['Status epilepticus', 'Convulsions'],
    manualChapter: 'Seizure',
    assessment: [
      '- Time of onset, and any rescue drug already given',
      '- Fever, head injury, pregnancy or overdose',
    ],
    treatment: [
      '1. Protect the airway and give oxygen.',
      `2. Check blood glucose. Under **60 mg/dL**, go to ${formatItemLink('Hypoglycemia')}.`,
      '3. Still seizing, give one of:',
      '',
      '> Watch breathing after every dose.',
      '',
      '> Call medical control before a third dose.',
    ],
    doses: [['Midazolam', 'pediatricIm', 'pediatricIv', 'adultIm']],
    sections: [
      {
        heading: 'Notes',
        lines: [
          `Pregnant or recently delivered: see ${formatItemLink('Eclampsia')}.`,
        ],
      },
    ],
  }),
  buildProtocol('M-14', 'Stroke', {
    tags: ['CVA'],
    manualChapter: 'Stroke',
    assessment: [
      '- **Last known well** time and a witness phone number',
      '- Blood glucose',
      '- Cincinnati scale, then RACE if it is positive',
    ],
    treatment: [
      '1. Call a stroke alert from the scene.',
      '2. Keep scene time under 15 minutes.',
      '3. Choose the destination:',
      '   - RACE 5 or more: Cedar Regional',
      '   - Otherwise: the nearest stroke center',
      '',
      '> Give nothing by mouth.',
    ],
  }),
  buildProtocol('M-16', 'Heat illness', {
    status: 'draft',
    assessment: ['- Mental status and core temperature'],
    treatment: [
      '1. Move the patient to shade and remove clothing.',
      '2. Cool first, transport second.',
    ],
  }),
  buildProtocol('O-1', 'Childbirth', {
    assessment: ['- Due date, prior births, contractions and crowning'],
    treatment: [
      '1. Support the head and check for a nuchal cord.',
      '2. Dry, warm and stimulate the newborn.',
      '3. Clamp the cord after 60 seconds.',
      '4. Record APGAR at 1 and 5 minutes.',
      '',
      '> Call medical control for a breech or a prolapsed cord.',
    ],
  }),
  buildProtocol('O-2', 'Eclampsia', {
    assessment: [
      '- A seizure after 20 weeks of pregnancy, or up to 6 weeks after delivery',
    ],
    treatment: [
      '1. Place the patient on her left side.',
      `2. Give magnesium. If she is still seizing, follow ${formatItemLink('Seizure')}.`,
    ],
    doses: [['Magnesium sulfate', 'adult']],
  }),
  buildProtocol('R-1', 'Asthma and COPD', {
    tags: ['Wheezing'],
    assessment: [
      '- Work of breathing, SpO₂ and capnography waveform',
      '- A silent chest is a late sign',
    ],
    treatment: [
      '1. Titrate oxygen to 94%, or 88–92% in COPD.',
      '2. Give albuterol.',
      `3. For severe distress, start ${formatItemLink('CPAP')}.`,
    ],
    doses: [['Albuterol', 'adult', 'pediatric']],
  }),
];

module.exports = { MEDICAL_PROTOCOLS };
