export { createTheme, TONES } from './colors';
export { contentColumn, radius, sizes, spacing } from './metrics';
export { fonts, textVariants } from './typography';
