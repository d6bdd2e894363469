import { SHAPES } from './bodyShapes';

export const BODY_VIEWS = ['front', 'back'];

/**
 * @typedef {object} Surface What one tap marks.
 * @property {string} id
 * @property {'front' | 'back'} view
 * @property {string} region A key of the burn chart.
 * @property {number} share The part of the region that this view shows.
 * @property {string} label
 * @property {(import('./bodyShapes').Shape & {isMirrored?: boolean})[]} shapes
 */

const createSurface = (view, region, label, share, shapes) => ({
  id: `${view}.${region}`,
  view,
  region,
  label,
  share,
  shapes,
});

const mirrorShape = shape => ({ ...shape, isMirrored: true });

// The patient's left is on the viewer's right from the front, and left from the back.
function createLimbPair(view, part, name, shapes, share = 0.5) {
  return ['Right', 'Left'].map(side =>
    createSurface(
      view,
      `${side.toLowerCase()}${part}`,
      `${side} ${name}`,
      share,
      (side === 'Left') === (view === 'front')
        ? shapes.map(mirrorShape)
        : shapes,
    ),
  );
}

const getThighShape = view =>
  view === 'front' ? SHAPES.frontThigh : SHAPES.backThigh;

const ANTERIOR_TRUNK = createSurface('front', 'anteriorTrunk', 'Trunk', 1, [
  SHAPES.anteriorTrunk,
]);
const GENITALIA = createSurface('front', 'genitalia', 'Genitalia', 1, [
  SHAPES.genitalia,
]);

// Genitalia come last, because their touch target lies over the thighs'.
const listRuleOfNinesSurfaces = view => [
  createSurface(view, 'head', 'Head and neck', 0.5, [SHAPES.head, SHAPES.neck]),
  view === 'front'
    ? ANTERIOR_TRUNK
    : createSurface(view, 'posteriorTrunk', 'Trunk and buttocks', 1, [
        SHAPES.posteriorTrunk,
        SHAPES.buttock,
        mirrorShape(SHAPES.buttock),
      ]),
  ...createLimbPair(view, 'Arm', 'arm', [
    SHAPES.upperArm,
    SHAPES.forearm,
    SHAPES.hand,
  ]),
  ...createLimbPair(view, 'Leg', 'leg', [
    getThighShape(view),
    SHAPES.lowerLeg,
    SHAPES.foot,
  ]),
  ...(view === 'front' ? [GENITALIA] : []),
];

const listLundBrowderSurfaces = view => [
  createSurface(view, 'head', 'Head', 0.5, [SHAPES.head]),
  createSurface(view, 'neck', 'Neck', 0.5, [SHAPES.neck]),
  view === 'front'
    ? ANTERIOR_TRUNK
    : createSurface(view, 'posteriorTrunk', 'Trunk', 1, [
        SHAPES.posteriorTrunk,
      ]),
  ...createLimbPair(view, 'UpperArm', 'upper arm', [SHAPES.upperArm]),
  ...createLimbPair(view, 'Forearm', 'forearm', [SHAPES.forearm]),
  ...createLimbPair(view, 'Hand', 'hand', [SHAPES.hand]),
  ...createLimbPair(view, 'Thigh', 'thigh', [getThighShape(view)]),
  ...createLimbPair(view, 'LowerLeg', 'lower leg', [SHAPES.lowerLeg]),
  ...createLimbPair(view, 'Foot', 'foot', [SHAPES.foot]),
  ...(view === 'front'
    ? [GENITALIA]
    : createLimbPair(view, 'Buttock', 'buttock', [SHAPES.buttock], 1)),
];

/** @type {Record<'adult' | 'child', Surface[]>} */
export const BURN_SURFACES = {
  adult: BODY_VIEWS.flatMap(listRuleOfNinesSurfaces),
  child: BODY_VIEWS.flatMap(listLundBrowderSurfaces),
};

export const BURN_EXTENTS = [
  { value: 1, label: 'Whole' },
  { value: 0.75, label: '¾' },
  { value: 0.5, label: '½' },
  { value: 0.25, label: '¼' },
];

export const formatExtent = fraction =>
  BURN_EXTENTS.find(extent => extent.value === fraction)?.label ?? 'None';

export const formatSurfaceName = surface => `${surface.label}, ${surface.view}`;

/** Turns `marks` (a fraction by surface id) into a fraction by chart region. */
export function getBurnedFractions(surfaces, marks) {
  const burnedFractions = {};
  surfaces
    .filter(surface => marks[surface.id])
    .forEach(({ id, region, share }) => {
      burnedFractions[region] =
        (burnedFractions[region] ?? 0) + marks[id] * share;
    });
  return burnedFractions;
}
