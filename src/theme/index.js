export { colors, fonts, radii, shadows, sizes, spacing, tones, typography } from './tokens';
