import { listSections } from './sections';

const listLinksByHeading = medicationLinks =>
  listSections({
    body: { sections: [{ id: 'treatment', heading: 'Treatment' }] },
    medicationLinks,
  }).map(section => [section.heading, section.links.length]);

test('places a link in its section', () => {
  expect(listLinksByHeading([{ sectionId: 'treatment' }])).toEqual([
    ['Treatment', 1],
  ]);
});

test.each([null, 'deleted'])(
  'keeps a link whose sectionId is %p',
  sectionId => {
    expect(listLinksByHeading([{ sectionId }])).toEqual([
      ['Treatment', 0],
      ['Doses', 1],
    ]);
  },
);
