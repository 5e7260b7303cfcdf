import { patch, put, remove } from '@alcorte/domain/changes';
import { expect, test, vi } from 'vitest';
import { createMember } from '../../dev/samples/members';
import { seededRandom } from '../../dev/samples/random';
import { aTransaction } from '../../dev/samples/records';
import { readRecords } from '../../functions/src/records';
import { COMMIT_WINDOW_MS } from '../../src/storage/sync/cursors';
import { advanceClock, createDevice, POLL_OPTIONS, sortById } from '../support/device';
import { openServer } from '../support/server';

const server = openServer();
const STEP_COUNT = 120;
const SEEDS = Array.from({ length: Number(process.env.CONVERGENCE_SEEDS ?? 2) }, (_, seed) => seed);

/** Makes some commits fail before they are sent, lose their response, or outlive the process. */
function injectCommitFaults(device, random) {
  const { commit } = device.remote;
  return vi.spyOn(device.remote, 'commit').mockImplementation(async (request) => {
    const fault = random.pick(['none', 'none', 'lost-request', 'lost-response', 'kill']);
    if (fault === 'none') return commit(request);
    if (fault === 'kill') device.stop();
    if (fault !== 'lost-request') await commit(request);
    throw new Error(`Injected fault: ${fault}.`);
  });
}

/**
 * Runs random steps and returns the expected rows by id. Each device has one field that only it
 * edits, and both edit `amount`, where either device's last value may win.
 */
async function runRandomSteps(actors, random) {
  const expectedRows = new Map();
  for (let step = 0; step < STEP_COUNT; step++) {
    const { device, ownField } = random.pick(actors);
    const row = random.pick(await device.readRecords('transactions'));
    const expected = expectedRows.get(row?.id) ?? { fields: {}, amounts: {} };
    const actions = {
      async create() {
        const { amount, ...fields } = aTransaction({
          id: `row-${step}`,
          date: '2026-03-10',
          amount: '-0.01',
        });
        await device.local.save([put('transactions', { ...fields, amount })]);
        expectedRows.set(fields.id, { fields, amounts: { [ownField]: amount } });
      },
      async editOwnField() {
        await device.local.save([patch('transactions', row.id, { [ownField]: `step ${step}` })]);
        expected.fields[ownField] = `step ${step}`;
      },
      async editAmount() {
        await device.local.save([patch('transactions', row.id, { amount: `-${step}.00` })]);
        // The value that this edit overwrote can no longer win.
        const concurrent = Object.entries(expected.amounts).filter(
          ([, amount]) => amount !== row.amount,
        );
        expected.amounts = { ...Object.fromEntries(concurrent), [ownField]: `-${step}.00` };
      },
      async delete() {
        await device.local.save([remove('transactions', row.id)]);
        expectedRows.delete(row.id);
      },
      disconnect: () => device.stop(),
      restart: () => device.start(),
      async sync() {
        if (device.state !== 'syncing') device.start();
        await vi.waitUntil(() => device.state !== 'syncing', POLL_OPTIONS);
      },
    };
    const name = random.pick([...Object.keys(actions), 'create', 'editOwnField', 'editOwnField']);
    await actions[row ? name : 'create']();
  }
  return expectedRows;
}

test.each(SEEDS)('two devices converge and lose no edit (seed %i)', async (seed) => {
  const login = await createMember(server);
  const devices = await Promise.all([createDevice(server, login), createDevice(server, login)]);
  const faults = devices.map((device, index) =>
    injectCommitFaults(device, seededRandom(1000 + 2 * seed + index)),
  );
  const actors = [
    { device: devices[0], ownField: 'note' },
    { device: devices[1], ownField: 'description' },
  ];
  const expectedRows = await runRandomSteps(actors, seededRandom(seed));

  for (const fault of faults) fault.mockRestore();
  for (const device of devices) await device.syncOnce();
  advanceClock(COMMIT_WINDOW_MS);
  for (const device of devices) device.start();

  const serverRows = sortById(await readRecords(server.db, 'transactions', login.uid));
  expect(serverRows).toEqual(
    sortById(
      [...expectedRows.values()].map(({ fields, amounts }) => ({
        ...fields,
        amount: expect.toBeOneOf(Object.values(amounts)),
      })),
    ),
  );
  for (const device of devices) {
    await expect.poll(() => device.readRecords('transactions'), POLL_OPTIONS).toEqual(serverRows);
    expect(await device.readProgress()).toMatchObject({ pendingCount: 0, refusedCount: 0 });
  }
});
