import type { ColorScheme } from './palette';

const lightMapColors = {
  land: '#EBECF2',
  water: '#C4DDF7',
  park: '#CFE9D3',
  beach: '#F5EDD6',
  roadMinor: '#FFFFFF',
  roadMedium: '#FFFFFF',
  roadMajor: '#FFFFFF',
  label: '#62667F',
  routeCasing: '#FFFFFF',
  vehicle: '#12142B',
  vehicleGlass: '#C4DDF7',
};

export type MapColors = typeof lightMapColors;

export const mapColors: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: {
    land: '#1A1C33',
    water: '#0A0C1B',
    park: '#18302F',
    beach: '#2A2A3A',
    roadMinor: '#292C4B',
    roadMedium: '#33375E',
    roadMajor: '#404575',
    label: '#A5A9C4',
    routeCasing: '#0E1022',
    vehicle: '#F3F4FB',
    vehicleGlass: '#404575',
  },
};
