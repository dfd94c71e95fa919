export const artworkColors = {
  soil: '#7A4E2D',
  soilTop: '#96633A',
  stem: '#2E9E5B',
  leaf: '#36B067',
  leafLight: '#4CC77B',
  highlight: '#FFFFFF',
  seed: '#F2B04A',
  seedOutline: '#B8701A',
  face: '#5A3410',
  gold: '#FFD166',
  moon: '#FFE6AB',
  farHill: '#257F68',
  nearHill: '#3FAE72',
};

export const FLOWER_COLORS = [
  { petal: '#FF7A8A', backdrop: '#FFE8EB' },
  { petal: '#56B4F2', backdrop: '#E1F2FD' },
  { petal: '#9179F2', backdrop: '#ECE8FD' },
  { petal: '#FF9F43', backdrop: '#FFEFDD' },
  { petal: '#F272C4', backdrop: '#FDE7F5' },
  { petal: '#33C5BA', backdrop: '#DDF7F4' },
] as const;
