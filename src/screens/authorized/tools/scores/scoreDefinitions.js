import {
  calculateApgar,
  calculateCincinnati,
  calculateGcs,
  calculateRace,
} from '../../../../calculators';

const createOption = (points, caption) => ({
  value: points,
  title: String(points),
  caption,
});

/** An item whose `captions` score 0, 1, 2. */
const createAscendingItem = (name, title, captions, instruction) => ({
  name,
  title,
  instruction,
  options: captions.map((caption, index) => createOption(index, caption)),
});

/** An item whose `captions` score from their count down to 1. */
const createDescendingItem = (name, title, captions) => ({
  name,
  title,
  options: captions.map((caption, index) =>
    createOption(captions.length - index, caption),
  ),
});

const formatSum = (items, answers) =>
  items.map(item => answers[item.name]).join(' + ');

const INFANT_AGE_LIMIT_MONTHS = 24;
const GCS_VERBAL_CAPTIONS = {
  standard: ['Oriented', 'Confused', 'Inappropriate words', 'Sounds', 'None'],
  infant: [
    'Coos or babbles',
    'Irritable cry',
    'Cries to pain',
    'Moans to pain',
    'None',
  ],
};
const GCS_BEST_MOTOR_CAPTIONS = {
  standard: ['Obeys', 'Localizes', 'Withdraws'],
  infant: ['Moves spontaneously', 'Withdraws to touch', 'Withdraws to pain'],
};

export const GCS_SCORE = {
  title: 'Glasgow Coma Scale',
  source:
    'Glasgow Coma Scale (Teasdale and Jennett), with infant wording under 2 years. Severe is 8 or less.',
  variants: [
    { value: 'standard', label: 'Adult or child' },
    { value: 'infant', label: 'Infant, under 2' },
  ],
  getDefaultVariant: patient =>
    (patient?.ageMonths ?? Infinity) < INFANT_AGE_LIMIT_MONTHS
      ? 'infant'
      : 'standard',
  listItems: (answers, variant) => [
    createDescendingItem('eye', 'Eyes', [
      'Spontaneous',
      'To speech',
      'To pain',
      'None',
    ]),
    createDescendingItem('verbal', 'Verbal', GCS_VERBAL_CAPTIONS[variant]),
    createDescendingItem('motor', 'Motor', [
      ...GCS_BEST_MOTOR_CAPTIONS[variant],
      'Abnormal flexion',
      'Extension',
      'None',
    ]),
  ],
  summarize({ eye, verbal, motor }) {
    const { total, isSevere } = calculateGcs({ eye, verbal, motor });
    return {
      text: String(total),
      badge: isSevere ? { label: 'severe', tone: 'danger' } : null,
      detail: `E${eye} + V${verbal} + M${motor}`,
    };
  },
};

const APGAR_ITEMS = [
  createAscendingItem('appearance', 'Appearance', [
    'Blue or pale',
    'Blue extremities',
    'Pink',
  ]),
  createAscendingItem('pulse', 'Pulse', ['Absent', 'Under 100', '100 or more']),
  createAscendingItem('grimace', 'Grimace', [
    'None',
    'Grimace',
    'Coughs or pulls away',
  ]),
  createAscendingItem('activity', 'Activity', [
    'Limp',
    'Some flexion',
    'Active',
  ]),
  createAscendingItem('respiration', 'Respiration', [
    'Absent',
    'Slow or irregular',
    'Good, crying',
  ]),
];

const APGAR_BANDS = [
  { maxTotal: 3, label: 'Low', tone: 'danger' },
  { maxTotal: 6, label: 'Moderate', tone: 'warning' },
  { maxTotal: 10, label: 'Reassuring', tone: 'success' },
];

export const APGAR_SCORE = {
  title: 'APGAR',
  source:
    'Apgar score (Virginia Apgar). Five items of 0 to 2. Low is 0–3, moderate 4–6, reassuring 7–10.',
  listItems: () => APGAR_ITEMS,
  summarize(answers) {
    const { total } = calculateApgar(answers);
    const { label, tone } = APGAR_BANDS.find(band => total <= band.maxTotal);
    return {
      text: String(total),
      badge: { label, tone },
      detail: formatSum(APGAR_ITEMS, answers),
    };
  },
};

const CINCINNATI_ITEMS = [
  [
    'face',
    'Face',
    'Ask for a smile.',
    'Both sides move equally',
    'One side moves less',
  ],
  [
    'arm',
    'Arm',
    'Both arms out for 10 s, eyes shut.',
    'Neither arm drifts',
    'One arm drifts',
  ],
  [
    'speech',
    'Speech',
    'Ask them to repeat a sentence.',
    'Right words, no slurring',
    'Slurred, wrong words or none',
  ],
].map(([name, title, instruction, normalCaption, abnormalCaption]) => ({
  name,
  title,
  instruction,
  options: [
    { value: 'normal', title: 'Normal', caption: normalCaption },
    { value: 'abnormal', title: 'Abnormal', caption: abnormalCaption },
  ],
}));

export const CINCINNATI_SCORE = {
  title: 'Cincinnati stroke scale',
  source:
    'Cincinnati Prehospital Stroke Scale. Any abnormal finding is positive.',
  note: 'A negative screen does not rule out a stroke.',
  listItems: () => CINCINNATI_ITEMS,
  summarize(answers) {
    if (!calculateCincinnati(answers).isPositive) {
      return { text: 'Negative', detail: 'All three normal' };
    }
    const abnormalNames = CINCINNATI_ITEMS.map(item => item.name).filter(
      name => answers[name] === 'abnormal',
    );
    return {
      text: 'Positive',
      detail: `Abnormal: ${abnormalNames.join(', ')}`,
    };
  },
};

const RACE_MOTOR_ITEMS = [
  createAscendingItem('face', 'Face', [
    'Symmetrical',
    'Slightly uneven',
    'Fully uneven',
  ]),
  createAscendingItem('arm', 'Arm', [
    'Holds 10 s',
    'Drops sooner',
    'Cannot lift',
  ]),
  createAscendingItem('leg', 'Leg', [
    'Holds 5 s',
    'Drops sooner',
    'Cannot lift',
  ]),
  createAscendingItem('gaze', 'Gaze', ['No deviation', 'Deviation']),
];
const RACE_SIDE_ITEM = {
  name: 'weakSide',
  title: 'Weak side',
  instruction: 'The patient’s side. It decides the last item.',
  options: [
    { value: 'left', title: 'Left' },
    { value: 'right', title: 'Right' },
    { value: 'none', title: 'Neither' },
  ],
};
const RACE_APHASIA_ITEM = createAscendingItem(
  'aphasia',
  'Aphasia',
  ['Obeys both', 'Obeys one', 'Obeys neither'],
  'Two commands: “Close your eyes.” “Make a fist.”',
);
const RACE_AGNOSIA_ITEM = createAscendingItem(
  'agnosia',
  'Agnosia',
  ['Recognizes both', 'Recognizes one', 'Recognizes neither'],
  'Do they recognize the weak arm, and its weakness?',
);

const getRaceCorticalItem = ({ weakSide }) =>
  weakSide === 'left' ? RACE_AGNOSIA_ITEM : RACE_APHASIA_ITEM;

export const RACE_SCORE = {
  title: 'RACE scale',
  source:
    'Rapid Arterial oCclusion Evaluation scale (Pérez de la Ossa and others). Flagged from 5 of 9.',
  note: 'A score under 5 does not rule out an occlusion.',
  listItems: answers => [
    ...RACE_MOTOR_ITEMS,
    RACE_SIDE_ITEM,
    ...(answers.weakSide ? [getRaceCorticalItem(answers)] : []),
  ],
  summarize(answers) {
    const { total, isLvoSuspected } = calculateRace(answers);
    return {
      text: String(total),
      badge: isLvoSuspected
        ? { label: 'suspect large-vessel occlusion', tone: 'danger' }
        : null,
      detail: formatSum(
        [...RACE_MOTOR_ITEMS, getRaceCorticalItem(answers)],
        answers,
      ),
    };
  },
};
