import fc from 'fast-check';
import {
  buildIndexedDocument,
  buildIndexedItem,
  createIndexedLibrary,
} from '../../tests/support/searchLibrary';

async function listMatchingPages(pageTexts, query) {
  return (await createIndexedLibrary({ pageTexts })).listMatches(query);
}

describe('PDF text', () => {
  test.each([
    ['needle decom-\npression', 'needle decompression'],
    ['needle\ndecompression', 'needle decompression'],
    ['deﬁbrillation', 'defibrillation'],
    ['SpO₂ of 94%', 'spo2'],
    ['SpO 2 of 94%', 'spo2'],
    ['give 5mg', '5 mg'],
    ['give 5\u00a0mg', '5mg'],
    ['chest\0seal', 'chest seal'],
    ['brady\u00adcardia', 'bradycardia'],
    ['beta-\nblocker overdose', 'blocker'],
    ['betablocker overdose', 'beta blocker'],
    ['non-rebreather mask', 'nonrebreather'],
    ['give amio darone', 'amiodarone'],
    ['Ringer’s lactate', 'ringers lactate'],
    ['Guillain-Barré', 'barre'],
    ['a burn', 'burns'],
    ['use foam on a class B fire', 'class b foam'],
    ['apply a tourniquet', 'a tourniquet'],
    ['needle decompression', 'needle d'],
    ['suction the airway', 'suctioning'],
    ['assist ventilation', 'ventilate'],
    ['head injuries', 'injury'],
    ['treat hypoglycemia', 'hypoglycemic'],
    ['obtain a 12-lead', 'twelve lead'],
    ['naloxone 2 mg', 'how much naloxone'],
    ['give .5 mg', '0.5 mg'],
    ['sodium bicarbonate', 'sod bicarb'],
    ['pediatric fever', 'fever in the pediatric'],
  ])('finds %j by %j', async (text, query) => {
    expect(await listMatchingPages(['other', text], query)).toEqual([2]);
  });

  test.each([
    ['give 0.5 mg', '5 mg'],
    ['give 50 mg', '5 mg'],
    ['give D50', 'D5'],
    ['class A foam on side B', 'class b foam'],
    ['10³ cells', '103'],
    ['12 minutes, lead medic', 'twelve lead'],
    ['norepinephrine drip', 'epinephrine'],
  ])('does not find %j by %j', async (text, query) => {
    expect(await listMatchingPages([text], query)).toEqual([]);
  });
});

describe('query syntax', () => {
  test.each([
    ['AND', 'rest and ice'],
    ['1:10,000', 'epinephrine 1:10000'],
    ['D10%', 'give D10 slowly'],
    ['"airway', 'open the airway'],
    ['NEAR(airway*', 'near the airway'],
  ])('searches %j as text', async (query, text) => {
    expect(await listMatchingPages(['other', text], query)).toEqual([2]);
  });

  test.each(['"', '*', '(', ' '])('finds nothing for %j', async query => {
    expect(await listMatchingPages(['"a" * (b)'], query)).toEqual([]);
  });

  test('answers any input without an error', async () => {
    const { search } = await createIndexedLibrary({
      pageTexts: ['give 5 mg of ﬁne ΐ µg ¼ İ'],
    });
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(...'"*( -.5¼µΐİ·ŀǆ\u00ad\u0301', 'give', 'mg', '-\n'),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async query => {
        expect((await search(query)).query).toBe(query);
      }),
    );
  });
});

describe('synonyms and abbreviations', () => {
  test.each([
    ['versed', 'give midazolam'],
    ['midazolam', 'give Versed'],
    ['needle decompression', 'needle thoracostomy'],
    ['needle decomp', 'needle thoracostomy'],
    ['NCD', 'pleural decompression'],
    ['v fib', 'ventricular fibrillation'],
    ['tranexamic acid', 'give TXA'],
    ['peds narcan', 'naloxone for pediatric patients'],
  ])('%j finds %j', async (query, text) => {
    expect(await listMatchingPages(['other', text], query)).toEqual([2]);
  });

  test('matches an abbreviation as a whole word', async () => {
    expect(
      await listMatchingPages(['pediatric', 'suspected PE'], 'PE'),
    ).toEqual([2]);
  });

  test('reads an abbreviation with no match as the start of a word', async () => {
    expect(await listMatchingPages(['paramedic'], 'par')).toEqual([1]);
  });

  test('does not find an ambiguous abbreviation by one of its meanings', async () => {
    expect(
      await listMatchingPages(['the CO gives orders'], 'carbon monoxide'),
    ).toEqual([]);
  });
});

describe('ranking', () => {
  test.each([
    ['title', { title: 'Stridor' }],
    ['tag', { tags: ['stridor'] }],
    ['code', { body: { referenceCode: 'STRIDOR' } }],
  ])('ranks a %s above body text', async (_, fields) => {
    const { listMatches } = await createIndexedLibrary({
      content: [
        buildIndexedItem('Croup', {
          markdown: 'Stridor, stridor and stridor.',
        }),
        buildIndexedItem('Airway', fields),
      ],
    });

    expect(await listMatches('stridor')).toEqual(['Airway', 'Croup']);
  });

  test('ranks a phrase above scattered words', async () => {
    const pageTexts = [
      'seal the seal on the chest, chest.',
      `apply a chest seal. ${'and wait. '.repeat(50)}`,
    ];

    expect(await listMatchingPages(pageTexts, 'chest seal')).toEqual([2, 1]);
  });

  test('ranks the typed words above a synonym', async () => {
    const pageTexts = [
      'give naloxone, then naloxone.',
      'give narcan if they are not breathing.',
    ];

    expect(await listMatchingPages(pageTexts, 'narcan')).toEqual([2, 1]);
  });

  test("ranks a protocol's own page first and the table of contents last", async () => {
    const pageTexts = [
      'Sepsis ........ 3\nSepsis in children ........ 9',
      'Fever\nthink of sepsis, and treat sepsis early.',
      'Sepsis\ngive fluid and transport.',
    ];

    expect(await listMatchingPages(pageTexts, 'sepsis')).toEqual([3, 2, 1]);
  });

  test('ranks a title first among hundreds of matching pages', async () => {
    const pageTexts = [...Array(400).fill('give oxygen.'), 'Oxygen Therapy'];
    const { listMatches } = await createIndexedLibrary({ pageTexts });

    expect(await listMatches('oxygen', { limits: { page: 1 } })).toEqual([401]);
    expect(await listMatches('oxygen', { limits: { page: 2 } })).toEqual([
      401, 1,
    ]);
  });

  test('ranks a glossary last', async () => {
    const pageTexts = [
      'CPAP Continuous positive airway pressure\n'.repeat(8),
      'apply CPAP.',
    ];

    expect(await listMatchingPages(pageTexts, 'cpap')).toEqual([2, 1]);
  });

  test('puts the group with a title match first', async () => {
    const { listMatches } = await createIndexedLibrary({
      content: [
        buildIndexedItem('Pain', { markdown: 'Give ketamine.' }),
        buildIndexedItem('Ketamine', { type: 'medication' }),
      ],
    });

    expect(await listMatches('ketamine')).toEqual(['Ketamine', 'Pain']);
  });
});

describe('coverage', () => {
  test('finds a protocol by a medication that it links', async () => {
    const { listMatches } = await createIndexedLibrary({
      content: [
        buildIndexedItem('Seizure', {
          medicationLinks: [{ medicationId: 'Midazolam' }],
        }),
        buildIndexedItem('Midazolam', { type: 'medication' }),
      ],
    });

    expect(await listMatches('versed')).toEqual(['Midazolam', 'Seizure']);
  });

  test('finds steps, checklist items, tools and hospitals', async () => {
    const { listMatches } = await createIndexedLibrary({
      content: [
        buildIndexedItem('Dressing', {
          type: 'procedure',
          steps: [{ text: 'Cool the burn.' }],
        }),
        buildIndexedItem('Kit', {
          type: 'checklist',
          checklistItems: [{ text: 'Burn sheets' }],
        }),
      ],
      hospitals: [{ id: 'hospital', name: 'Cedar', capabilities: ['burn'] }],
      tools: [
        { id: 'tool', title: 'Parkland', keywords: ['burn'], mode: 'medical' },
      ],
    });

    expect(await listMatches('burn')).toEqual([
      'tool',
      'Dressing',
      'Kit',
      'hospital',
    ]);
  });

  test('searches only titles for a single letter', async () => {
    const { listMatches } = await createIndexedLibrary({
      content: [
        buildIndexedItem('Stroke'),
        buildIndexedItem('Pain', { markdown: 'Splint it.' }),
      ],
    });

    expect(await listMatches('s')).toEqual(['Stroke']);
  });

  test('counts every match while it lists a few', async () => {
    const { search } = await createIndexedLibrary({
      pageTexts: Array(14).fill('seizure'),
    });

    const [group] = (await search('seizure', { limits: { page: 2 } })).groups;

    expect([group.count, group.results.length]).toEqual([14, 2]);
  });
});

describe('modes', () => {
  const content = [
    buildIndexedItem('Rehab', { type: 'sop', mode: 'operations' }),
  ];

  test('counts the matches of the other mode without listing them', async () => {
    const { search } = await createIndexedLibrary({ content });

    expect(await search('rehab', { mode: 'medical' })).toMatchObject({
      groups: [],
      otherModeCount: 1,
      correctedQuery: null,
    });
  });

  test('lists them in both modes', async () => {
    const { listMatches } = await createIndexedLibrary({ content });

    expect(await listMatches('rehab', { mode: null })).toEqual(['Rehab']);
  });

  test('searches a PDF in the mode of an item that attaches it', async () => {
    const { listMatches } = await createIndexedLibrary({
      content: [{ ...content[0], documentIds: ['manual'] }],
      documents: [buildIndexedDocument(['hydration'], { mode: 'medical' })],
    });

    expect(await listMatches('hydration', { mode: 'operations' })).toEqual([1]);
  });
});
