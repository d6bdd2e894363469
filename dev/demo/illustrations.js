const { PNG } = require('pngjs');

const WIDTH = 800;
const HEIGHT = 480;
const BACKGROUND = [234, 242, 249];
const SKIN = [226, 178, 146];
const SKIN_SHADE = [204, 152, 120];
const DARK = [43, 43, 43];
const GRAY = [137, 137, 137];
const WHITE = [255, 255, 255];
const RED = [198, 40, 40];
const ORANGE = [247, 148, 30];
const GREEN = [102, 209, 163];

// A shape is its colour and the signed distance from a point to its edge.
const createLine = (x1, y1, x2, y2, radius, color) => ({
  color,
  bounds: [
    Math.min(x1, x2) - radius,
    Math.min(y1, y2) - radius,
    Math.max(x1, x2) + radius,
    Math.max(y1, y2) + radius,
  ],
  getDistance(x, y) {
    const [dx, dy] = [x2 - x1, y2 - y1];
    const projection =
      ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(x - x1 - fraction * dx, y - y1 - fraction * dy) - radius;
  },
});
const createCircle = (x, y, radius, color) =>
  createLine(x, y, x, y, radius, color);
const createBox = (left, top, right, bottom, radius, color) => ({
  color,
  bounds: [left, top, right, bottom],
  getDistance: (x, y) =>
    Math.hypot(
      Math.max(left + radius - x, 0, x - right + radius),
      Math.max(top + radius - y, 0, y - bottom + radius),
    ) - radius,
});
const createPolyline = (points, radius, color) =>
  points
    .slice(1)
    .map((point, index) =>
      createLine(...points[index], ...point, radius, color),
    );

const ARM = [
  createLine(-40, 240, 330, 240, 78, SKIN),
  createLine(330, 244, 590, 250, 58, SKIN),
  createLine(640, 250, 690, 250, 56, SKIN),
  createLine(630, 220, 680, 168, 17, SKIN),
  ...[212, 238, 264, 290].map(y => createLine(690, y, 765, y, 12, SKIN)),
  createBox(-40, 148, 90, 332, 16, [54, 112, 161]),
  createLine(495, 232, 525, 262, 13, RED),
];
const BAND = [
  createBox(190, 152, 250, 328, 10, DARK),
  createBox(200, 310, 240, 400, 10, DARK),
  createBox(200, 380, 240, 410, 10, RED),
];
const TORSO = [
  createBox(355, -20, 445, 110, 20, SKIN_SHADE),
  createLine(235, 150, 170, 500, 48, SKIN_SHADE),
  createLine(565, 150, 630, 500, 48, SKIN_SHADE),
  createLine(250, 145, 550, 145, 60, SKIN),
  createBox(250, 120, 550, 540, 50, SKIN),
  ...[-1, 1].flatMap(side =>
    [0, 1, 2, 3, 4].map(index =>
      createLine(
        400 + side * 22,
        135 + index * 50,
        400 + side * 125,
        120 + index * 58,
        5,
        SKIN_SHADE,
      ),
    ),
  ),
];

const SHAPES_BY_NAME = {
  wound: ARM,
  tourniquetBand: [...ARM, ...BAND],
  tourniquetRod: [
    ...ARM,
    ...BAND,
    createLine(150, 290, 290, 190, 13, ORANGE),
    createCircle(220, 240, 18, GRAY),
  ],
  chestSite: [
    ...TORSO,
    createLine(320, 100, 320, 300, 2, DARK),
    createCircle(320, 208, 26, RED),
    createCircle(320, 208, 18, WHITE),
    createCircle(320, 208, 8, RED),
  ],
  padPlacement: [
    ...TORSO,
    ...createPolyline(
      [
        [320, 250],
        [350, 480],
      ],
      4,
      DARK,
    ),
    ...createPolyline(
      [
        [490, 400],
        [370, 480],
      ],
      4,
      DARK,
    ),
    createBox(275, 145, 365, 265, 18, WHITE),
    createCircle(320, 205, 20, ORANGE),
    createBox(460, 300, 550, 420, 18, WHITE),
    createCircle(505, 360, 20, ORANGE),
  ],
  monitor: [
    ...createPolyline(
      [
        [290, 100],
        [310, 50],
        [490, 50],
        [510, 100],
      ],
      14,
      GRAY,
    ),
    createBox(140, 90, 660, 430, 36, GRAY),
    createBox(170, 120, 520, 400, 16, DARK),
    ...createPolyline(
      [
        [190, 240],
        [270, 240],
        [285, 220],
        [300, 240],
        [320, 240],
        [335, 160],
        [355, 300],
        [370, 240],
        [410, 240],
        [430, 210],
        [450, 240],
        [500, 240],
      ],
      4,
      GREEN,
    ),
    ...[GREEN, ORANGE, RED].map((color, index) =>
      createCircle(590, 170 + index * 90, 32, color),
    ),
  ],
  cylinder: [
    createBox(580, 215, 690, 265, 8, GRAY),
    createLine(210, 240, 520, 240, 100, DARK),
    createBox(300, 140, 400, 340, 2, ORANGE),
    createBox(685, 195, 725, 285, 12, RED),
    createCircle(650, 180, 40, GRAY),
    createCircle(650, 180, 32, WHITE),
    createLine(650, 180, 670, 164, 3, RED),
  ],
};

function paintShape(pixels, { color, bounds, getDistance }) {
  const [left, top, right, bottom] = bounds;
  for (
    let y = Math.max(0, top - 1);
    y <= Math.min(HEIGHT - 1, bottom + 1);
    y++
  ) {
    for (
      let x = Math.max(0, left - 1);
      x <= Math.min(WIDTH - 1, right + 1);
      x++
    ) {
      const coverage = Math.min(1, Math.max(0, 0.5 - getDistance(x, y)));
      const offset = (y * WIDTH + x) * 4;
      for (let channel = 0; channel < 3; channel++) {
        pixels[offset + channel] +=
          (color[channel] - pixels[offset + channel]) * coverage;
      }
    }
  }
}

/** Returns the PNG bytes of one of ILLUSTRATION_NAMES. */
function createIllustrationPng(name) {
  const png = new PNG({ width: WIDTH, height: HEIGHT });
  png.data.fill(Buffer.from([...BACKGROUND, 255]));
  SHAPES_BY_NAME[name].forEach(shape => paintShape(png.data, shape));
  return PNG.sync.write(png, { filterType: 0 });
}

module.exports = {
  ILLUSTRATION_NAMES: Object.keys(SHAPES_BY_NAME),
  createIllustrationPng,
};
