// Fictional doses for demonstration. Not for patient care.
const {
  buildAdultRow,
  buildMedication,
  buildPediatricRow,
} = require('./medicationBuilders');

const GENERAL_MEDICATIONS = [
  buildMedication('Albuterol', {
    tags: ['Ventolin'],
    category: 'Respiratory',
    drugClass: 'Bronchodilator',
    indications: ['Wheezing', 'Suspected hyperkalemia'],
    doseRows: {
      adult: buildAdultRow('Wheezing', 'Nebulized', {
        fixedDose: 5,
        note: 'Repeat as needed',
      }),
      pediatric: buildPediatricRow('Wheezing', 'Nebulized', { fixedDose: 2.5 }),
    },
  }),
  buildMedication('Dextrose 10%', {
    tags: ['D10'],
    category: 'Medical',
    drugClass: 'Carbohydrate',
    indications: ['Blood glucose under 60 mg/dL'],
    doseRows: {
      adult: buildAdultRow('Hypoglycemia', 'IV / IO', {
        unit: 'g',
        fixedDose: 25,
        concentrationPerMl: 0.1,
      }),
      pediatric: buildPediatricRow('Hypoglycemia', 'IV / IO', {
        unit: 'g',
        dosePerKg: 0.5,
        maxDose: 25,
        concentrationPerMl: 0.1,
        minAgeMonths: 1,
      }),
    },
  }),
  buildMedication('Diphenhydramine', {
    tags: ['Benadryl'],
    category: 'Medical',
    drugClass: 'Antihistamine',
    indications: ['Allergic reaction', 'Dystonic reaction'],
    doseRows: {
      adult: buildAdultRow('Allergic reaction', 'IV / IM', {
        fixedDose: 50,
        concentrationPerMl: 50,
      }),
      pediatric: buildPediatricRow('Allergic reaction', 'IV / IM', {
        dosePerKg: 1,
        maxDose: 50,
        concentrationPerMl: 50,
      }),
    },
  }),
  buildMedication('Fentanyl', {
    tags: ['Sublimaze'],
    category: 'Pain and sedation',
    drugClass: 'Opioid',
    indications: ['Moderate to severe pain'],
    contraindications: ['Respiratory depression', 'Systolic pressure under 90'],
    doseRows: {
      adult: buildAdultRow('Pain', 'IV', {
        unit: 'mcg',
        dosePerKg: 1,
        maxDose: 100,
        concentrationPerMl: 50,
      }),
      pediatric: buildPediatricRow('Pain', 'Intranasal', {
        unit: 'mcg',
        dosePerKg: 1,
        rangeUpperBound: 1.5,
        maxDose: 100,
        concentrationPerMl: 50,
      }),
    },
  }),
  buildMedication('Glucagon', {
    category: 'Medical',
    drugClass: 'Hormone',
    indications: ['Hypoglycemia with no IV access'],
    doseRows: {
      adult: buildAdultRow('Hypoglycemia', 'IM', {
        fixedDose: 1,
        concentrationPerMl: 1,
      }),
      pediatricSmall: buildPediatricRow('Hypoglycemia', 'IM', {
        fixedDose: 0.5,
        concentrationPerMl: 1,
        maxWeightKg: 20,
      }),
      pediatricLarge: buildPediatricRow('Hypoglycemia', 'IM', {
        fixedDose: 1,
        concentrationPerMl: 1,
        minWeightKg: 20,
      }),
    },
  }),
  buildMedication('Ketamine', {
    tags: ['Ketalar'],
    category: 'Pain and sedation',
    drugClass: 'Dissociative anesthetic',
    indications: ['Severe pain'],
    contraindications: ['Under 3 months old', 'Pregnancy'],
    sections: [
      {
        heading: 'Notes',
        lines: ['Give over 2 minutes. Reassess pain every 10 minutes.'],
      },
    ],
    doseRows: {
      adult: buildAdultRow('Pain', 'IV', {
        dosePerKg: 0.3,
        maxDose: 30,
        concentrationPerMl: 10,
      }),
    },
  }),
  buildMedication('Magnesium sulfate', {
    category: 'Medical',
    drugClass: 'Electrolyte',
    indications: ['Eclamptic seizure', 'Torsades de pointes'],
    contraindications: ['Heart block', 'Dialysis'],
    doseRows: {
      adult: buildAdultRow('Eclampsia', 'IV', {
        unit: 'g',
        fixedDose: 4,
        concentrationPerMl: 0.5,
        note: 'In 100 mL over 10 min',
      }),
    },
  }),
  buildMedication('Midazolam', {
    tags: ['Versed'],
    category: 'Pain and sedation',
    drugClass: 'Benzodiazepine',
    indications: ['Active seizure', 'Sedation for pacing'],
    contraindications: ['Benzodiazepine allergy'],
    doseRows: {
      pediatricIm: buildPediatricRow('Seizure', 'IM', {
        dosePerKg: 0.2,
        maxDose: 10,
        concentrationPerMl: 5,
      }),
      pediatricIv: buildPediatricRow('Seizure', 'IV / IO', {
        dosePerKg: 0.1,
        maxDose: 4,
        concentrationPerMl: 5,
      }),
      adultIm: buildAdultRow('Seizure', 'IM', {
        fixedDose: 10,
        concentrationPerMl: 5,
      }),
      adultPacing: buildAdultRow('Sedation for pacing', 'IV / IO', {
        fixedDose: 2,
        concentrationPerMl: 5,
      }),
    },
  }),
  buildMedication('Naloxone', {
    tags: ['Narcan'],
    category: 'Medical',
    drugClass: 'Opioid antagonist',
    indications: ['Opioid overdose with slow breathing'],
    doseRows: {
      adult: buildAdultRow('Overdose', 'Intranasal', {
        fixedDose: 2,
        concentrationPerMl: 1,
        note: 'Half in each nostril',
      }),
      pediatric: buildPediatricRow('Overdose', 'IV / IM', {
        dosePerKg: 0.1,
        maxDose: 2,
        concentrationPerMl: 1,
      }),
    },
  }),
  buildMedication('Normal saline', {
    category: 'Medical',
    drugClass: 'Crystalloid',
    indications: ['Hypotension', 'Dehydration'],
    contraindications: ['Pulmonary edema'],
    doseRows: {
      adult: buildAdultRow('Fluid bolus', 'IV / IO', {
        unit: 'mL',
        fixedDose: 500,
      }),
      pediatric: buildPediatricRow('Fluid bolus', 'IV / IO', {
        unit: 'mL',
        dosePerKg: 20,
        maxDose: 1000,
      }),
    },
  }),
  buildMedication('Ondansetron', {
    tags: ['Zofran'],
    category: 'Medical',
    drugClass: 'Antiemetic',
    indications: ['Nausea', 'Vomiting'],
    contraindications: ['Long QT syndrome'],
    doseRows: {
      adult: buildAdultRow('Nausea', 'IV / IM', {
        fixedDose: 4,
        concentrationPerMl: 2,
      }),
      pediatric: buildPediatricRow('Nausea', 'IV / IM', {
        dosePerKg: 0.15,
        maxDose: 4,
        concentrationPerMl: 2,
        minAgeMonths: 6,
      }),
    },
  }),
  buildMedication('Tranexamic acid', {
    status: 'draft',
    tags: ['TXA'],
    category: 'Trauma',
    drugClass: 'Antifibrinolytic',
    indications: ['Hemorrhagic shock within 3 hours of injury'],
    doseRows: {
      adult: buildAdultRow('Hemorrhage', 'IV / IO', {
        unit: 'g',
        fixedDose: 2,
        concentrationPerMl: 0.1,
      }),
    },
  }),
];

module.exports = { GENERAL_MEDICATIONS };
