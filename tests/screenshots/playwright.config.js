const { createPlaywrightConfig } = require('../support/playwrightConfig');

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

module.exports = createPlaywrightConfig(
  'screenshots',
  ['light', 'dark'].flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
);
