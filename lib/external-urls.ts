import type { LatLng } from '@windrow/domain';
import { Platform } from 'react-native';

function normalizePhoneNumber(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

export function buildCallUrl(phone: string): string {
  return `tel:${normalizePhoneNumber(phone)}`;
}

/** With an empty `phone`, the user chooses the recipient. */
export function buildSmsUrl(phone: string, body: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${normalizePhoneNumber(phone)}${separator}body=${encodeURIComponent(body)}`;
}

export function buildDirectionsUrl({ lat, lng }: LatLng): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}
