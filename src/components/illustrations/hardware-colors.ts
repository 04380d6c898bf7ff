/** The colors of physical objects, which look the same in the light and the dark theme. */
export const hardwareColors = {
  casing: '#2C3A55',
  casingShade: '#222E46',
  casingEdge: '#44557A',
  casingHighlight: '#FFFFFF',
  recess: '#131C2E',
  cable: '#22C583',
  brass: '#E2BC62',
  brassEdge: '#A67C24',
  paper: '#EDF1F6',
  paperEdge: '#C5CFDC',
  ink: '#0B1522',
} as const;

export const ledColors = {
  white: '#FFFFFF',
  amber: '#FBBF24',
  red: '#F43F5E',
  off: '#64748B',
} as const;

export type LightState = keyof typeof ledColors;
