import {
  createFarmer,
  createShipment,
  createStartedJob,
  logProduction,
  type MutationAuthor,
} from './builders';
import { createTestGroup } from './test-group';
import { createTestPhone } from './test-phone';

/** Creates a group and its owner's synced phone. */
export async function createOwnerPhone() {
  const testGroup = await createTestGroup();
  return { ...testGroup, phone: await createTestPhone(testGroup.owner) };
}

/** Creates a group and the synced phone of an operator who is assigned to a started job. */
export async function createOperatorPhone() {
  const testGroup = await createTestGroup();
  const operator = await testGroup.addMember('operator');
  const job = await createStartedJob(testGroup.owner, { operatorIds: [operator.member.id] });
  return { ...testGroup, operator, job, phone: await createTestPhone(operator) };
}

export async function createFarmers(author: MutationAuthor, farmerCount: number) {
  for (let index = 0; index < farmerCount; index += 1) {
    await createFarmer(author, { name: `Farmer ${index}` });
  }
}

/** Like `createOperatorPhone`, with a log of 40 bales in the outbox. */
export async function createPhoneWithUnsentLog() {
  const fixture = await createOperatorPhone();
  await logProduction(fixture.phone, fixture.job.id, 40);
  return fixture;
}

/** Like `createOperatorPhone`, with a loaded shipment of 100 at 20.00 for the operator. */
export async function createDriverPhone() {
  const fixture = await createOperatorPhone();
  const { owner, operator, job, phone } = fixture;
  const shipment = await createShipment(owner, { source: job, driverId: operator.member.id });
  await phone.runSync();
  return { ...fixture, shipment };
}
