import { compareDoses } from './compareDoses';
import { compareEntries } from './compareEntries';
import { diffText } from './wordDiff';

const MARKS = { added: '+', removed: '-', unchanged: '' };

const formatParts = parts =>
  parts.map(({ kind, text }) => MARKS[kind] + text.trim());

describe('diffText', () => {
  test('marks the words that changed', () => {
    const parts = diffText(
      'Reassess every 10 minutes',
      'Reassess every 5 minutes',
    );

    expect(formatParts(parts)).toEqual([
      'Reassess every',
      '-10',
      '+5',
      'minutes',
    ]);
  });

  test.each([
    ['0.5', '0.25'],
    ['1:1,000', '1:10,000'],
    ['<60', '>60'],
    ['mg/kg', 'mcg/kg'],
  ])('replaces %s with %s as a whole', (previous, next) => {
    expect(formatParts(diffText(previous, next))).toEqual([
      `-${previous}`,
      `+${next}`,
    ]);
  });

  test('shows a complete rewrite as removed, then added', () => {
    const buildText = prefix =>
      Array.from({ length: 2000 }, (_, index) => prefix + index).join(' ');

    const parts = diffText(buildText('a'), buildText('b'));

    expect(parts).toEqual([
      { kind: 'removed', text: buildText('a') },
      { kind: 'added', text: buildText('b') },
    ]);
  });
});

describe('compareDoses', () => {
  const row = {
    id: 'row',
    population: 'adult',
    route: 'IV',
    unit: 'mg',
    dosePerKg: 0.3,
    maxDose: 30,
    concentrationPerMl: 50,
    note: 'Repeat once',
  };

  test('ignores an unchanged row', () => {
    expect(compareDoses([row], [{ ...row }])).toEqual([]);
  });

  test.each([
    [{ maxDose: 25 }, ['max 30 mg'], ['max 25 mg']],
    [{ maxDose: null }, ['max 30 mg'], ['no max']],
    [{ concentrationPerMl: 10 }, ['50 mg/mL'], ['10 mg/mL']],
    [{ route: 'IM' }, ['IV'], ['IM']],
    [{ minWeightKg: 40 }, ['Adult'], ['Adult, 40 kg and over']],
    [{ id: 'retyped', dosePerKg: 3 }, ['0.3 mg/kg'], ['3 mg/kg']],
  ])('shows only what %j changes', (changes, was, now) => {
    expect(compareDoses([row], [{ ...row, ...changes }])).toMatchObject([
      { was, now },
    ]);
  });

  test('shows a changed note', () => {
    const [{ noteParts }] = compareDoses(
      [row],
      [{ ...row, note: 'Repeat twice' }],
    );

    expect(formatParts(noteParts)).toEqual(['Repeat', '-once', '+twice']);
  });

  test('shows the whole rule of a removed row', () => {
    expect(compareDoses([row], [])).toMatchObject([
      { next: null, was: ['0.3 mg/kg', 'max 30 mg', '50 mg/mL'] },
    ]);
  });

  test('shows no number for a row that this app version does not know', () => {
    const [{ now }] = compareDoses([row], [{ ...row, dosePerSquareMeter: 5 }]);

    expect(now).toEqual(['Update the app']);
  });
});

describe('compareEntries', () => {
  const buildVersion = ({ body, ...fields }) => ({
    title: 'Seizure',
    mode: 'medical',
    tags: [],
    steps: [],
    checklistItems: [],
    medicationLinks: [],
    documentIds: [],
    body: { sections: [], indications: [], contraindications: [], ...body },
    ...fields,
  });

  function listDifferences(previous, next, documentsById = {}) {
    const library = { itemsById: {}, documentsById };
    return compareEntries(buildVersion(previous), buildVersion(next), library)
      .flatMap(group => group.entries)
      .map(({ label, remarks, textParts }) =>
        [label, ...remarks, ...formatParts(textParts)].filter(Boolean),
      );
  }

  const buildSteps = (...texts) => ({
    steps: texts.map(text => ({ id: text, text })),
  });
  const buildSection = markdown => ({
    body: { sections: [{ id: 'section', heading: 'Treatment', markdown }] },
  });

  test('an inserted step does not mark the steps after it', () => {
    expect(
      listDifferences(buildSteps('A', 'B'), buildSteps('New', 'A', 'B')),
    ).toEqual([['Step 1', 'Added', '+New']]);
  });

  test('reports a moved step once', () => {
    expect(
      listDifferences(buildSteps('A', 'B', 'C'), buildSteps('B', 'C', 'A')),
    ).toEqual([['Step 3', 'Moved', 'A']]);
  });

  test('reports a removed contraindication', () => {
    const previous = { body: { contraindications: ['Allergy'] } };

    expect(listDifferences(previous, {})).toEqual([['-Allergy']]);
  });

  test('reports a link with a new target, without showing ids', () => {
    const differences = listDifferences(
      buildSection('See [Airway](item:first)'),
      buildSection('See [Airway](item:second)'),
    );

    expect(differences).toEqual([
      ['Formatting or links changed', 'See Airway'],
    ]);
  });

  test('reports a replaced PDF', () => {
    const attachment = { documentIds: ['pdf'] };
    const files = [{ documentId: 'pdf', title: 'Manual', sha256: 'old' }];

    const differences = listDifferences({ ...attachment, files }, attachment, {
      pdf: { title: 'Manual', sha256: 'new' },
    });

    expect(differences).toEqual([['Replaced with a new file', 'Manual']]);
  });
});
