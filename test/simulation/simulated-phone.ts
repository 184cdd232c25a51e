import { DomainError, hasAccess, MUTATIONS } from '@windrow/domain';

import { ConnectionError } from '@/services/api/api-errors';

import { updateMemberAccess } from '../support/api-requests';
import { expireAccessToken } from '../support/server-state';
import { interceptSync, throwTimeout } from '../support/sync-interception';
import type { TestPhone } from '../support/test-phone';
import { createInputSource, MissingRecordError } from './input-source';
import { INPUT_BUILDERS } from './mutation-inputs';
import { assertPendingRecordsVisible } from './phone-invariants';
import { incrementCount } from './statistics';

/** Half of all attempts use these mutations, which move bales and money. Repetition adds weight. */
const FREQUENT_NAMES = [
  'createJob',
  'startJob',
  'logProduction',
  'adjustStock',
  'createShipment',
  'createShipment',
  'createShipment',
  'startShipment',
  'startShipment',
  'deliverShipment',
  'deliverShipment',
  'updateShipment',
  'createParcel',
  'createAgreement',
  'recordPayment',
];
const RARE_NAME_COUNT = 12;

/** One member and their phone. Each step type of `generateSteps` is a method. */
export class SimulatedPhone {
  /** Every mutation that the app accepted from the user, by id. */
  readonly queuedMutations = new Map();
  /** The ids of the rejected mutations that the user retried or discarded. */
  readonly dismissedIds = new Set<string>();
  private offlineUntilStepIndex = 0;
  private staleRequest;
  private lastMutationId: string;

  constructor(
    private readonly scenario,
    readonly user,
    readonly phone: TestPhone,
  ) {
    phone.device.services.generateId = () => (this.lastMutationId = scenario.sequence.generateId());
  }

  getMember() {
    return this.phone.getRecord('members', this.user.member.id);
  }

  /** Has no effect when the phone lacks the records for the mutation, or refuses it. */
  async submitMutation({ choices, name }) {
    const member = await this.getMember();
    const source = createInputSource(this.phone, member, this.scenario, choices);
    name ??= this.selectMutationName(member, source);
    // Most records are linked, so a deletion needs a new one among its candidates.
    if (name.startsWith('delete')) {
      await this.submitMutation({ choices, name: name.replace('delete', 'create') });
    }
    try {
      const input = await INPUT_BUILDERS[name](source);
      await this.phone.submitMutation(name, input);
      this.recordQueuedMutation({ id: this.lastMutationId, name, input });
    } catch (error) {
      if (!(error instanceof DomainError || error instanceof MissingRecordError)) throw error;
    }
  }

  async runSync({ requestPlans }) {
    const { phone, scenario } = this;
    phone.device.network.setConnected(scenario.stepIndex >= this.offlineUntilStepIndex);
    // The API client reports any error of an interceptor as a ConnectionError.
    let injectionError;
    interceptSync(phone, async (exchange) => {
      const plan = requestPlans[exchange.index] ?? {};
      if (plan.fault) incrementCount(scenario.statistics.eventCounts, plan.fault);
      const response = await this.injectFault(plan, exchange).catch((error) => {
        injectionError = error;
      });
      return response ?? throwTimeout();
    });

    await phone.runSync().catch((error) => {
      if (!(error instanceof ConnectionError)) throw error;
    });
    if (injectionError) throw injectionError;
    await assertPendingRecordsVisible(this);
  }

  disconnectNetwork({ stepCount }) {
    this.offlineUntilStepIndex = this.scenario.stepIndex + stepCount;
  }

  setClock({ offsetMs }) {
    this.phone.device.clockOffsetMs = offsetMs;
  }

  expireToken() {
    expireAccessToken(this.phone.device);
  }

  async changeAccess({ role, permissions }) {
    const { owner } = this.scenario;
    if (this.user === owner) return;
    await updateMemberAccess(owner, this.user, { role, permissions });
  }

  async retryRejected() {
    const { phone, dismissedIds } = this;
    for (const { id } of await phone.listOutboxEntries('rejected')) dismissedIds.add(id);
    await phone.session.mutationQueue.retryAllMutations();
    for (const { id } of await phone.listOutboxEntries('rejected')) dismissedIds.delete(id);
    for (const entry of await phone.listOutboxEntries('pending')) {
      if (!this.queuedMutations.has(entry.id)) this.recordQueuedMutation(entry);
    }
  }

  async discardRejected() {
    const [entry] = await this.phone.listOutboxEntries('rejected');
    if (!entry) return;
    await this.phone.session.mutationQueue.discardMutation(entry.id);
    this.dismissedIds.add(entry.id);
  }

  /** Returns the response that the phone receives, or null when it receives none. */
  private async injectFault({ fault, pageSize, writes }, { request, sendRequest }) {
    await assertPendingRecordsVisible(this);
    switch (fault) {
      case 'dropRequest':
        this.staleRequest = request;
        return null;
      case 'dropReply':
        await sendRequest();
        return null;
      case 'duplicateRequest':
        return (await Promise.all([sendRequest(), sendRequest()]))[1];
      case 'resendStaleRequest':
        await this.user.requestBody('POST', '/sync', this.staleRequest ?? request);
        return sendRequest();
      case 'restartApp':
        return sendRequest().finally(() => this.phone.restartApp());
      case 'shrinkPage':
        return sendRequest({ pageSize });
      case 'writeInFlight':
        for (const choices of writes) await this.submitMutation({ choices });
        return sendRequest();
      default:
        return sendRequest();
    }
  }

  /** Selects a frequent mutation or one of the least generated, among those the member may use. */
  private selectMutationName(member, { selectItem }) {
    const isAllowed = (name) => hasAccess(member, MUTATIONS[name].access);
    const getCount = (name) => this.scenario.statistics.queuedCounts[name] ?? 0;
    const rareNames = Object.keys(MUTATIONS)
      .filter(isAllowed)
      .sort((first, second) => getCount(first) - getCount(second));
    const candidateLists = [
      FREQUENT_NAMES.filter(isAllowed),
      selectItem([rareNames, rareNames.slice(0, RARE_NAME_COUNT)]),
    ];
    return selectItem(selectItem(candidateLists.filter((names) => names.length > 0)));
  }

  private recordQueuedMutation({ id, name, input }) {
    this.queuedMutations.set(id, { id, name, input });
    this.scenario.queuedCount += 1;
    incrementCount(this.scenario.statistics.queuedCounts, name);
  }
}
