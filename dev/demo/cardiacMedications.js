// Fictional doses for demonstration. Not for patient care.
const {
  buildAdultRow,
  buildMedication,
  buildPediatricRow,
} = require('./medicationBuilders');

const CARDIAC_MEDICATIONS = [
  buildMedication('Adenosine', {
    tags: ['Adenocard'],
    category: 'Cardiac',
    drugClass: 'Antiarrhythmic',
    indications: ['Regular narrow-complex tachycardia'],
    contraindications: [
      'Second- or third-degree heart block',
      'Irregular wide-complex rhythm',
    ],
    doseRows: {
      adultFirst: buildAdultRow('SVT, first dose', 'IV', {
        fixedDose: 6,
        concentrationPerMl: 3,
        note: 'Rapid push, then flush',
      }),
      adultSecond: buildAdultRow('SVT, second dose', 'IV', {
        fixedDose: 12,
        concentrationPerMl: 3,
      }),
      pediatricFirst: buildPediatricRow('SVT, first dose', 'IV', {
        dosePerKg: 0.1,
        maxDose: 6,
        concentrationPerMl: 3,
      }),
    },
  }),
  buildMedication('Amiodarone', {
    tags: ['Cordarone'],
    category: 'Cardiac',
    drugClass: 'Antiarrhythmic',
    indications: ['VF or pulseless VT after the third shock'],
    contraindications: ['Bradycardia with a pulse'],
    doseRows: {
      adult: buildAdultRow('Cardiac arrest', 'IV / IO', {
        fixedDose: 300,
        concentrationPerMl: 50,
      }),
      pediatric: buildPediatricRow('Cardiac arrest', 'IV / IO', {
        dosePerKg: 5,
        maxDose: 300,
        concentrationPerMl: 50,
      }),
    },
  }),
  buildMedication('Aspirin', {
    category: 'Cardiac',
    drugClass: 'Antiplatelet',
    indications: ['Suspected acute coronary syndrome'],
    contraindications: ['Aspirin allergy', 'Active GI bleeding'],
    doseRows: {
      adult: buildAdultRow('Chest pain', 'PO', {
        fixedDose: 324,
        note: 'Chewed',
      }),
    },
  }),
  buildMedication('Atropine', {
    category: 'Cardiac',
    drugClass: 'Anticholinergic',
    indications: ['Symptomatic bradycardia', 'Organophosphate poisoning'],
    doseRows: {
      adult: buildAdultRow('Bradycardia', 'IV / IO', {
        fixedDose: 1,
        concentrationPerMl: 0.1,
        note: 'Repeat every 3–5 min, total 3 mg',
      }),
      pediatric: buildPediatricRow('Bradycardia', 'IV / IO', {
        dosePerKg: 0.02,
        minDose: 0.1,
        maxDose: 0.5,
        concentrationPerMl: 0.1,
      }),
    },
  }),
  buildMedication('Defibrillation', {
    tags: ['Shock'],
    category: 'Cardiac',
    drugClass: 'Electrical therapy',
    indications: ['VF', 'Pulseless VT'],
    doseRows: {
      adult: buildAdultRow('Cardiac arrest', 'Pads', {
        unit: 'J',
        fixedDose: 200,
      }),
      pediatricFirst: buildPediatricRow('Cardiac arrest, first shock', 'Pads', {
        unit: 'J',
        dosePerKg: 2,
        maxDose: 200,
      }),
      pediatricLater: buildPediatricRow(
        'Cardiac arrest, later shocks',
        'Pads',
        {
          unit: 'J',
          dosePerKg: 4,
          maxDose: 200,
        },
      ),
    },
  }),
  buildMedication('Epinephrine', {
    tags: ['Adrenalin'],
    category: 'Cardiac',
    drugClass: 'Sympathomimetic',
    indications: [
      'Cardiac arrest',
      'Anaphylaxis',
      'Shock that fluids do not correct',
    ],
    sections: [
      {
        heading: 'Concentrations',
        lines: [
          '| Supplied as | Use |',
          '|---|---|',
          '| 0.1 mg/mL syringe | Cardiac arrest |',
          '| 1 mg/mL vial | IM only |',
          '',
          '> Never give the 1 mg/mL vial IV.',
        ],
      },
    ],
    doseRows: {
      adultArrest: buildAdultRow('Cardiac arrest', 'IV / IO', {
        fixedDose: 1,
        concentrationPerMl: 0.1,
        note: 'Repeat every 3–5 min',
      }),
      adultAnaphylaxis: buildAdultRow('Anaphylaxis', 'IM', {
        fixedDose: 0.5,
        concentrationPerMl: 1,
      }),
      pediatricArrest: buildPediatricRow('Cardiac arrest', 'IV / IO', {
        dosePerKg: 0.01,
        maxDose: 1,
        concentrationPerMl: 0.1,
        note: 'Repeat every 3–5 min',
      }),
      pediatricAnaphylaxis: buildPediatricRow('Anaphylaxis', 'IM', {
        dosePerKg: 0.01,
        maxDose: 0.3,
        concentrationPerMl: 1,
      }),
    },
  }),
  buildMedication('Nitroglycerin', {
    tags: ['Nitrostat'],
    category: 'Cardiac',
    drugClass: 'Vasodilator',
    indications: ['Cardiac chest pain', 'Pulmonary edema'],
    contraindications: [
      'Systolic pressure under 100',
      'Erectile dysfunction drug in the last 48 hours',
    ],
    doseRows: {
      adult: buildAdultRow('Chest pain', 'Sublingual', {
        fixedDose: 0.4,
        note: 'Every 5 min, up to 3 doses',
      }),
    },
  }),
  buildMedication('Norepinephrine', {
    tags: ['Levophed'],
    category: 'Cardiac',
    drugClass: 'Vasopressor',
    indications: ['Shock that fluids do not correct'],
    doseRows: {
      adult: buildAdultRow('Shock', 'IV', {
        unit: 'mcg',
        dosePerKg: 0.1,
        maxDose: 30,
        concentrationPerMl: 16,
        isPerMinute: true,
      }),
    },
  }),
];

module.exports = { CARDIAC_MEDICATIONS };
