/** Every capability with its label, in display order. */
export const CAPABILITY_LABELS = {
  trauma1: 'Trauma I',
  trauma2: 'Trauma II',
  trauma3: 'Trauma III',
  trauma4: 'Trauma IV',
  trauma5: 'Trauma V',
  stroke: 'Stroke',
  stemi: 'STEMI',
  burn: 'Burn',
  pediatric: 'Pediatric',
  laborDelivery: 'L&D',
};

/** Highest level first. */
export const TRAUMA_CAPABILITIES = Object.keys(CAPABILITY_LABELS).filter(
  capability => capability.startsWith('trauma'),
);

export const SPECIALTY_CAPABILITIES = Object.keys(CAPABILITY_LABELS).filter(
  capability => !TRAUMA_CAPABILITIES.includes(capability),
);
