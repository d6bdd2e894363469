const { createPlaywrightConfig } = require('../support/playwrightConfig');

module.exports = createPlaywrightConfig('preview', [{ name: 'preview' }]);
