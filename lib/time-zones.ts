// The names come from zone.tab of the IANA database, because Hermes lacks `Intl.supportedValuesOf`.
import TIME_ZONES from '@/constants/time-zones.json';

/** IANA ids are ASCII. */
const CITY_NAMES: Record<string, string> = { 'Europe/Istanbul': 'İstanbul' };

interface TimeZoneOption {
  id: string;
  label: string;
  detail: string;
}

/** Lists `currentTimeZone` first. It may be an alias that zone.tab omits. */
export function listTimeZoneOptions(currentTimeZone: string): TimeZoneOption[] {
  return [...new Set([currentTimeZone, ...TIME_ZONES])].map((id) => {
    const [city, ...regions] = id.replace(/_/g, ' ').split('/').reverse();
    return { id, label: CITY_NAMES[id] ?? city, detail: regions.join(', ') };
  });
}
