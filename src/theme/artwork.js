export const SKY_COLORS = {
  dry: {
    top: '#151A30',
    horizon: '#5670C8',
    farRidge: '#33437F',
    nearRidge: '#26305A',
  },
  wet: {
    top: '#0A2A33',
    horizon: '#2B8494',
    farRidge: '#1A5F6D',
    nearRidge: '#124754',
    rain: '#BFEFF7',
  },
};

export const PART_COLORS = {
  tire: '#0C0D11',
  sidewall: '#C4A474',
  spoke: '#8790A8',
  metal: '#A7AEBB',
  component: '#14161B',
  stanchion: '#E0A64A',
  stanchionHighlight: '#F8D99B',
  oRing: '#F04438',
  seal: '#3A3E47',
  lowerLeg: '#5F6572',
  heroFrame: '#F4F5F7',
};

/** Frame colors, each with the backdrop that shows it off in either color scheme. */
export const PAINTS = [
  { frame: '#2450E6', lightBackdrop: '#E3E8F7', darkBackdrop: '#AEB9DE' },
  { frame: '#C8511F', lightBackdrop: '#F6E8DB', darkBackdrop: '#D6BFA8' },
  { frame: '#2F8069', lightBackdrop: '#E0EFE8', darkBackdrop: '#ACC9BC' },
  { frame: '#7A3FC4', lightBackdrop: '#ECE4F6', darkBackdrop: '#C2B4DB' },
  { frame: '#BE2440', lightBackdrop: '#F8E4E6', darkBackdrop: '#D9B6BB' },
  { frame: '#0C7590', lightBackdrop: '#DEEFF4', darkBackdrop: '#A7C7D2' },
];

export const LOGO_COLORS = {
  tile: '#2450E6',
  stanchion: '#F3C271',
  highlight: '#FFE6B8',
  oRing: '#FFFFFF',
  lowerLeg: '#111318',
};
