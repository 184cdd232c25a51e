import type { MemberSession } from '../account/member-session';
import type { AppRuntime } from '../app-runtime';

/** Queues a panic with a recent fix or none, and returns the id of its event. */
export async function raisePanic(
  { deviceLocation, services }: AppRuntime,
  { mutationQueue }: MemberSession,
): Promise<string> {
  const id = services.generateId();
  const { lat, lng, accuracyM } = (await deviceLocation.getRecentFix()) ?? {};
  await mutationQueue.submitMutation('raisePanic', { id, lat, lng, accuracyM });
  return id;
}
