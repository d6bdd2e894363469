const { buildItem } = require('./builders');

const createRowBuilder = population => (indication, route, fields) => ({
  population,
  indication,
  route,
  unit: 'mg',
  ...fields,
});
const buildAdultRow = createRowBuilder('adult');
const buildPediatricRow = createRowBuilder('pediatric');
const buildMedication = (title, fields) =>
  buildItem('medication', title, fields);

module.exports = { buildAdultRow, buildMedication, buildPediatricRow };
