import { Logger } from '@nestjs/common';
import { RegistryLookupError, type Polygon, type RegistryRef } from '@windrow/domain';

import { describeError } from '../common/describe-error';
import type { RegistryGateway, RegistryLookupResult } from './registry-gateway';
import {
  findAreaId,
  parseAreaList,
  parseParcelPolygon,
  type AdministrativeArea,
} from './tkgm-replies';

/** Covers all requests of one lookup, and is below the app's 10 s request timeout. */
const LOOKUP_TIMEOUT_MS = 8_000;
const AREA_CACHE_TTL_MS = 7 * 24 * 60 * 60 * 1000;
const REFUSAL_STATUSES = [401, 403, 429];

/** Accepts only digits, since the value becomes a URL path segment, and removes leading zeros. */
function parseRegistryNumber(text: string): string {
  if (!/^\d+$/.test(text)) throw new RegistryLookupError('not_found');
  return BigInt(text).toString();
}

/** A client of the Turkish land registry. The provider has a daily quota, so nothing is retried. */
export class TkgmRegistryGateway implements RegistryGateway {
  private readonly logger = new Logger(TkgmRegistryGateway.name);
  private readonly areaCache = new Map<
    string,
    { areas: AdministrativeArea[]; expiresAtMs: number }
  >();

  constructor(
    private readonly baseUrl: string,
    private readonly timeoutMs: number = LOOKUP_TIMEOUT_MS,
  ) {}

  async findParcel(registryRef: RegistryRef): Promise<RegistryLookupResult> {
    const signal = AbortSignal.timeout(this.timeoutMs);
    try {
      return { polygon: await this.fetchPolygon(registryRef, signal) };
    } catch (error) {
      if (error instanceof RegistryLookupError) return { reason: error.reason };
      this.logger.warn(describeError(error));
      return { reason: signal.aborted ? 'timeout' : 'unavailable' };
    }
  }

  private async fetchPolygon(registryRef: RegistryRef, signal: AbortSignal): Promise<Polygon> {
    const { province, district, neighbourhood } = registryRef;
    const block = parseRegistryNumber(registryRef.block);
    const parcelNo = parseRegistryNumber(registryRef.parcelNo);
    const resolveAreaId = async (listPath: string, name: string): Promise<number> =>
      findAreaId(await this.listAreas(`idariYapi/${listPath}`, signal), name);

    const provinceId = await resolveAreaId('ilListe', province);
    const districtId = await resolveAreaId(`ilceListe/${provinceId}`, district);
    const neighbourhoodId = await resolveAreaId(`mahalleListe/${districtId}`, neighbourhood);
    return parseParcelPolygon(
      await this.fetchJson(`parsel/${neighbourhoodId}/${block}/${parcelNo}`, signal),
    );
  }

  private async listAreas(path: string, signal: AbortSignal): Promise<AdministrativeArea[]> {
    const cacheEntry = this.areaCache.get(path);
    if (cacheEntry && cacheEntry.expiresAtMs > Date.now()) return cacheEntry.areas;
    const areas = parseAreaList(await this.fetchJson(path, signal));
    this.areaCache.set(path, { areas, expiresAtMs: Date.now() + AREA_CACHE_TTL_MS });
    return areas;
  }

  /** Returns null for a 404 or an empty body. */
  private async fetchJson(path: string, signal: AbortSignal): Promise<unknown> {
    const response = await fetch(`${this.baseUrl.replace(/\/$/, '')}/${path}`, {
      signal,
      redirect: 'error',
      headers: { Accept: 'application/json', 'User-Agent': 'Windrow' },
    });
    const body = await response.text();
    if (REFUSAL_STATUSES.includes(response.status)) throw new RegistryLookupError('refused');
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`registry replied with status ${response.status}`);
    return body ? JSON.parse(body) : null;
  }
}
