/** The colours of every scene and figure. `blue` is kept for the learner's own car. */
export const palette = {
  paper: '#F1F5F9',
  white: '#FFFFFF',
  ink: '#1E293B',
  muted: '#556377',
  faint: '#CBD5E1',

  blue: '#2563EB',
  red: '#DC3F3F',
  orange: '#E8772E',
  amber: '#FBBF24',
  green: '#15904F',
  teal: '#0F9488',
  violet: '#8257D6',
  silver: '#B4BECC',

  sky: '#E0EEFC',
  night: '#172238',
  grass: '#D3E8CB',
  leaves: '#8FC48C',
  block: '#F1EEE7',
  pavement: '#DADFE6',
  berma: '#A3ABB7',
  gravel: '#C9B99B',
  asphalt: '#667080',
  cycleLane: '#6FA8DC',

  glass: '#D9E9FA',
  skin: '#E3B08A',
  hair: '#4A3528',
};
