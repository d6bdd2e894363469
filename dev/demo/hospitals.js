// Fictional hospitals. The 555-01xx numbers are reserved for fiction.
const buildPhones = (emergencyLine, controlLine) => [
  { label: 'Emergency department', number: `(555) 555-01${emergencyLine}` },
  ...(controlLine
    ? [{ label: 'Medical control', number: `(555) 555-01${controlLine}` }]
    : []),
];

const HOSPITALS = [
  {
    name: 'Cedar Regional',
    addressText: '1200 River Road',
    lat: 44.0847,
    lng: -123.09,
    capabilities: ['trauma1', 'stroke', 'stemi', 'burn'],
    phones: buildPhones(42, 77),
    doorCodes: [
      { label: 'Ambulance bay', code: '4821#' },
      { label: 'EMS room', code: '0042#' },
    ],
    notes:
      'Enter from the north side. The decontamination bay is left of the ambulance doors.',
  },
  {
    name: 'Northgate Medical Center',
    addressText: '48 Summit Avenue',
    lat: 44.1383,
    lng: -123.09,
    capabilities: ['trauma3', 'stroke', 'laborDelivery'],
    phones: buildPhones(18, 19),
    doorCodes: [{ label: 'Ambulance bay', code: '7390*' }],
    notes: 'Patients over 20 weeks pregnant go straight to the third floor.',
  },
  {
    name: 'Lakeview Community',
    addressText: '905 Harbor Street',
    lat: 44.05,
    lng: -123.372,
    capabilities: ['stroke', 'stemi'],
    phones: buildPhones(63),
    doorCodes: [{ label: 'Side entrance', code: '5516' }],
    notes:
      'The cath lab team is on call after 19:00. Give 30 minutes of notice.',
  },
  {
    name: "St. Brigid Children's Hospital",
    addressText: '310 Orchard Lane',
    lat: 43.79,
    lng: -123.02,
    capabilities: ['trauma2', 'pediatric', 'burn'],
    phones: buildPhones(25, 26),
    doorCodes: [{ label: 'Ambulance bay', code: '2268#' }],
    notes: 'Takes patients under 18. One parent may ride along.',
  },
  {
    name: 'Alder Valley Hospital',
    addressText: '77 Mill Creek Highway',
    lat: 44.39,
    lng: -122.81,
    capabilities: ['trauma4', 'laborDelivery'],
    phones: buildPhones(51),
    doorCodes: [],
    notes: 'The helipad is behind the east parking lot.',
  },
  {
    name: 'Veterans Memorial Medical Center and Rehabilitation Campus',
    addressText: '2500 West Garrison Boulevard, Building 4',
    lat: 43.62,
    lng: -123.34,
    capabilities: ['stemi'],
    phones: buildPhones(88),
    doorCodes: [{ label: 'Gate', code: '9031' }],
    notes: '',
  },
  {
    name: 'Birch Falls Freestanding ED',
    addressText: '16 Depot Street',
    lat: null,
    lng: null,
    capabilities: [],
    phones: buildPhones(34),
    doorCodes: [],
    notes: 'Stable patients only. No inpatient beds.',
  },
];

module.exports = { HOSPITALS };
