const REGION_NAMES: Record<string, string> = {
  AU: 'Australia',
  CA: 'Canada',
  GB: 'UK',
  IE: 'Ireland',
  IN: 'India',
  JM: 'Jamaica',
  NG: 'Nigeria',
  NZ: 'New Zealand',
  US: 'US',
  ZA: 'South Africa',
};

/** Returns "UK" for "en-GB". Hermes has no Intl.DisplayNames. */
export function getRegionName(locale: string): string {
  const region = locale.split('-').at(1)?.toUpperCase();
  return region ? REGION_NAMES[region] ?? region : 'English';
}
