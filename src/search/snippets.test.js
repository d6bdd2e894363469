import fc from 'fast-check';
import {
  buildIndexedItem,
  createIndexedLibrary,
} from '../../tests/support/searchLibrary';

async function getSnippet(text, query) {
  return (await createIndexedLibrary({ pageTexts: [text] })).getSnippet(query);
}

test('keeps fractions, superscripts and ligatures as written', async () => {
  expect(await getSnippet('3¼ inches, 10³ deﬁbrillation', 'defib')).toBe(
    '3¼ inches, 10³ [deﬁbrillation]',
  );
});

test('marks the synonym that matched', async () => {
  expect(await getSnippet('Give Midazolam\nslowly.', 'versed')).toBe(
    'Give [Midazolam] slowly.',
  );
});

test('marks each of several scattered words', async () => {
  expect(await getSnippet('seal the open chest', 'chest seal')).toBe(
    '[seal] the open [chest]',
  );
});

test('marks the right word after a hyphenated one', async () => {
  expect(await getSnippet('decom-\npression then transport', 'transport')).toBe(
    'decom- pression then [transport]',
  );
});

test('starts at a heading instead of the page header above it', async () => {
  expect(
    await getSnippet(
      'Printed copies expire.\nAMIODARONE\nClass III',
      'amiodarone',
    ),
  ).toBe('[AMIODARONE] Class III');
});

test('keeps the start of a sentence that wraps before the match', async () => {
  expect(await getSnippet('Do not give\nAmiodarone', 'amiodarone')).toBe(
    'Do not give [Amiodarone]',
  );
});

test('never cuts through a dose, wherever it falls', async () => {
  const dose = '0.1 - 0.2 mg / kg';
  const paddings = Array.from({ length: 30 }, (_, count) => 'a '.repeat(count));
  const filler = 'word '.repeat(30);

  for (const padding of paddings) {
    const snippet = await getSnippet(
      `${filler}${dose} ${padding}ketamine ${padding}${dose} ${filler}`,
      'ketamine',
    );

    expect(snippet.replaceAll(dose, '')).not.toMatch(/\d|mg|kg/);
  }
});

test('marks the matched word after any text', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'ab 1.,’s¼ŀ\u00ad\u0301', '-\n'),
  );

  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 30 }), async text => {
      expect(await getSnippet(`${text}; ketamine`, 'ketamine')).toMatch(
        /\[ketamine\]$/,
      );
    }),
    { numRuns: 50 },
  );
});

test('drops Markdown syntax and keeps clinical symbols', async () => {
  const markdown = '**Pulse** <60: 2*3 or 4*5, see [Shock](item:1)';
  const library = await createIndexedLibrary({
    content: [buildIndexedItem('Slow', { markdown })],
  });

  expect(await library.getSnippet('pulse')).toBe(
    '[Pulse] <60: 2*3 or 4*5, see Shock',
  );
});

test('stays within one paragraph of an item', async () => {
  const item = buildIndexedItem('Pain', {
    markdown: '1. Splint\n2. Give fentanyl\n3. Reassess',
  });
  const library = await createIndexedLibrary({ content: [item] });

  expect(await library.getSnippet('fentanyl')).toBe('Give [fentanyl]');
});

test('shows the tag that matched', async () => {
  const item = buildIndexedItem('Agitation', {
    tags: ['Code Gray'],
    markdown: 'Stay calm.',
  });
  const library = await createIndexedLibrary({ content: [item] });

  expect(await library.getSnippet('gray')).toBe('Code [Gray] | Stay calm.');
});
