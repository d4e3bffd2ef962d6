type HostSettings = {
  currencySymbol: string;
  currencyDecimals: number;
  timeZone: string;
  phoneRegion: string;
};

// The server's defaults, replaced by the response of GET /config before a screen renders.
let hostSettings: HostSettings = {
  currencySymbol: '$',
  currencyDecimals: 2,
  timeZone: 'America/Montevideo',
  phoneRegion: 'UY',
};

export function setHostSettings(settings: HostSettings): void {
  hostSettings = settings;
}

export function getHostSettings(): HostSettings {
  return hostSettings;
}
