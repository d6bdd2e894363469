export const FIGURE_WIDTH = 140;
export const FIGURE_HEIGHT = 282;

/**
 * @typedef {object} Shape In figure coordinates. A limb is drawn on the
 *   viewer's left, and mirrored for the other side.
 * @property {string} path
 * @property {[number, number, number, number]} box The touch target: left, top,
 *   right, bottom. Boxes are wider than the drawing, for gloves.
 * @property {[number, number]} center Where a partial mark is written.
 */

const TRUNK_RIGHT_EDGE =
  'M56 53.5 Q70 60 84 53.5 L95 57.5 C94 66 94 75 95 83 C93.5 94 91 102 91 111';
const TRUNK_LEFT_EDGE = 'C49 102 46.5 94 45 83 C46 75 46 66 45 57.5 Z';

/** @type {Record<string, Shape>} */
export const SHAPES = {
  head: {
    path: 'M70 4 C80.5 4 87 11.5 87 22 C89.5 22 89.5 30 86 31 C84 39 78 44 70 44 C62 44 56 39 54 31 C50.5 30 50.5 22 53 22 C53 11.5 59.5 4 70 4 Z',
    box: [35, 0, 105, 40],
    center: [70, 24],
  },
  neck: {
    path: 'M61.5 41.4 Q70 46.6 78.5 41.4 L79 49 Q80 52 84 53.5 Q70 60 56 53.5 Q60 52 61 49 Z',
    box: [45, 40, 95, 62],
    center: [70, 50],
  },
  anteriorTrunk: {
    path: `${TRUNK_RIGHT_EDGE} C91 119 93.5 125 94.5 132 L77 142 H63 L45.5 132 C46.5 125 49 119 49 111 ${TRUNK_LEFT_EDGE}`,
    box: [45, 62, 95, 137],
    center: [70, 96],
  },
  posteriorTrunk: {
    path: `${TRUNK_RIGHT_EDGE} C91 117 92.3 121 93.3 126 Q81 124 70 130 Q59 124 46.7 126 C47.7 121 49 117 49 111 ${TRUNK_LEFT_EDGE}`,
    box: [45, 62, 95, 127],
    center: [70, 94],
  },
  genitalia: {
    path: 'M63 142 H77 Q75.5 153 70 155 Q64.5 153 63 142 Z',
    box: [59, 137, 81, 160],
    center: [70, 148],
  },
  buttock: {
    path: 'M46.7 126 Q59 124 70 130 V150 C64 158 51 158 44 150 C44 141 45 133 46.7 126 Z',
    box: [40, 127, 70, 157],
    center: [57, 141],
  },
  upperArm: {
    path: 'M45 57.5 C46 66 46 75 45 83 C43.5 92 41 101 38 110 L25.5 106.5 C27 97 29.5 88 30.5 78 C31 67 35 60.5 45 57.5 Z',
    box: [0, 52, 45, 108],
    center: [36, 88],
  },
  forearm: {
    path: 'M25.5 106.5 L38 110 C36 122 29.5 134 25.5 146 L17 143.5 C19.5 131 20.5 118 25.5 106.5 Z',
    box: [0, 108, 40, 144],
    center: [27, 125],
  },
  hand: {
    path: 'M17 143.5 L25.5 146 C26 151 25 156 23.5 161 C22.5 165.5 20.5 169.5 17.5 169.5 C14 169.5 11 167 11.5 162.5 L12.5 155 L8.5 158 C6 159.5 4.5 157 6.5 154.5 C9.5 150 12.5 146 17 143.5 Z',
    box: [0, 144, 35, 184],
    center: [18, 157],
  },
  frontThigh: {
    path: 'M45.5 132 L63 142 Q64.3 151.5 68.5 154.3 C68 171 66 187 64.5 203 H48.5 C46.5 184 41 160 45.5 132 Z',
    box: [35, 137, 70, 203],
    center: [56, 174],
  },
  backThigh: {
    path: 'M44 150 C50.5 157.4 62 158 68.5 151.7 C68 171 66 187 64.5 203 H48.5 C47 186 43.5 168 44 150 Z',
    box: [35, 157, 70, 203],
    center: [56, 179],
  },
  lowerLeg: {
    path: 'M48.5 203 H64.5 C64 211 65.5 218 65 226 C64.5 238 62 248 62 260 H53 C52 247 47 237 47 224 C47 216 48.5 210 48.5 203 Z',
    box: [20, 203, 70, 254],
    center: [56, 227],
  },
  foot: {
    path: 'M53 260 H62 C62.5 265 64 270 63.5 274 Q63 277 59 277 H47.5 C44 277 44 273.5 46.5 271.5 C49.5 268.5 52.5 265 53 260 Z',
    box: [20, 254, 70, 282],
    center: [56, 270],
  },
};
