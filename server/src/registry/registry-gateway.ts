import type { Polygon, RegistryFailureReason, RegistryRef } from '@windrow/domain';

export const REGISTRY_GATEWAY = Symbol('RegistryGateway');

export type RegistryLookupResult = { polygon: Polygon } | { reason: RegistryFailureReason };

export interface RegistryGateway {
  /** Never rejects: every failure is a result with a `reason`. */
  findParcel(registryRef: RegistryRef): Promise<RegistryLookupResult>;
}
