const { buildItem } = require('./builders');

const CATEGORIES_BY_CODE_PREFIX = {
  C: 'Cardiac',
  M: 'Medical',
  O: 'Obstetric',
  R: 'Respiratory',
  T: 'Trauma',
};

/** Builds a protocol with Assessment, Treatment and optional further sections. */
function buildProtocol(
  referenceCode,
  title,
  { assessment, treatment, doses, sections = [], ...fields },
) {
  return buildItem('protocol', title, {
    referenceCode,
    category: CATEGORIES_BY_CODE_PREFIX[referenceCode[0]],
    sections: [
      { heading: 'Assessment', lines: assessment },
      {
        heading: 'Treatment',
        lines: treatment,
        doses,
        providerLevel: doses && 'Paramedic',
      },
      ...sections,
    ],
    ...fields,
  });
}

module.exports = { buildProtocol };
