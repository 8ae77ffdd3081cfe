export interface TileColors {
  land: string;
  street: string;
  avenue: string;
  park: string;
  water: string;
  label: string;
}

const light: TileColors = {
  land: '#E8EDEA',
  street: '#FFFFFF',
  avenue: '#FBEECB',
  park: '#CFE8CF',
  water: '#BFDDE8',
  label: '#5A6B6E',
};

const lightMuted: TileColors = {
  land: '#ECECEC',
  street: '#FFFFFF',
  avenue: '#F3F3F3',
  park: '#E0E0E0',
  water: '#D4D4D4',
  label: '#666666',
};

const dark: TileColors = {
  land: '#101A1B',
  street: '#253436',
  avenue: '#414A42',
  park: '#1A3528',
  water: '#0C1A24',
  label: '#9DB0B2',
};

const darkMuted: TileColors = {
  land: '#202020',
  street: '#353535',
  avenue: '#444444',
  park: '#2A2A2A',
  water: '#151515',
  label: '#ABABAB',
};

export function getTileColors(isDarkTheme: boolean, isMuted: boolean): TileColors {
  if (isDarkTheme) return isMuted ? darkMuted : dark;
  return isMuted ? lightMuted : light;
}
