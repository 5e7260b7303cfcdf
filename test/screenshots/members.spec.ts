import { newBudget } from '@alcorte/domain/budgets/planning';
import { put } from '@alcorte/domain/changes';
import { addDays, DAY_MS, monthOf } from '@alcorte/domain/day';
import { buildDoubleChargeChanges, buildLogEntry } from '../../dev/samples/advice';
import { createSampleFamily } from '../../dev/samples/family';
import { writeToCloud } from '../../dev/samples/members';
import { today } from '../browser/support/app';
import { cloud } from '../browser/support/cloud';
import { openAsMember, signIn } from '../browser/support/member';
import { PHONE } from '../browser/support/phone';
import { captureScreens } from './support/capture';
import { buildExtremeData, buildTypicalData, LARGE_AMOUNT, LONG_NAME } from './support/sampleData';
import {
  fillField,
  goOffline,
  interceptCall,
  openPath,
  pressControl,
  waitForText,
} from './support/steps';

function buildChallenge(userId: string) {
  return {
    id: 'challenge',
    name: 'Enganche del departamento en la colonia Narvarte',
    targetPerPerson: LARGE_AMOUNT,
    endDate: addDays(today(), 45),
    timeZone: PHONE.timezoneId,
    code: 'K7MX42',
    saved: '4500000.00',
    participants: [
      { userId, displayName: 'Ana', saved: '4500000.00' },
      { userId: 'other', displayName: LONG_NAME, saved: LARGE_AMOUNT },
    ],
  };
}

captureScreens('a member on Free', async (page, capture) => {
  await openAsMember(page, { user: { displayName: LONG_NAME } });
  await capture('chat-needs-pro', openPath('/chat'));
  await capture('family-empty', openPath('/family'));
  await capture(
    'family-join-failed',
    pressControl('groups:haveCode'),
    fillField('groups:code.title', 'AAAA AAAA'),
    pressControl('groups:acceptAndJoin'),
    waitForText('common:refusals.unknown-code'),
  );
  await capture('challenges-empty', openPath('/challenges'));
  await capture('challenges-form', pressControl('challenges:create'));
  await capture('more', openPath('/more'));
  await capture('settings', openPath('/settings'));
  await capture('settings-deletion', pressControl('settings:deletion.title'));
  await capture('settings-export', pressControl('settings:deletion.exportFirst'));
  await capture('settings-password', openPath('/settings'), pressControl('auth:change.title'));
});

captureScreens('a member on the Pro trial', async (page, capture) => {
  await openAsMember(page, {
    user: { trialEndsAt: Date.now() + 20 * DAY_MS },
    changes: [
      ...buildTypicalData(today()),
      ...buildDoubleChargeChanges(addDays(today(), -10), 'Walmart', '842.50'),
      put('adviceLog', buildLogEntry({ sentAt: Date.now() - 9 * DAY_MS })),
    ],
  });
  await capture('plans', openPath('/plans'));
  await capture('insights', openPath('/insights'), waitForText(/Walmart/));
  await capture('insights-detail', pressControl(/Walmart/));
  await capture('insights-sent', openPath('/insights'), pressControl('advice:views.sent'));
  await capture('insights-notifications', pressControl('advice:notifications.title'));
  await capture('chat-empty', openPath('/chat'));
  await capture('chat', pressControl('chat:suggestions.breakdown'), waitForText('chat:links.Rows'));
  await capture('chat-offline', goOffline, waitForText('common:refusals.offline'));
});

captureScreens('a family owner', async (page, capture) => {
  const { family, owner, members } = await createSampleFamily(
    cloud,
    { changes: buildTypicalData(today()) },
    [{ user: { displayName: LONG_NAME }, changes: buildExtremeData(today()) }],
  );
  const sharedBudget = { ...newBudget(monthOf(today()), 'health', '9000.00'), familyId: family.id };
  await writeToCloud(cloud.db, members[0].uid, [put('budgets', sharedBudget)]);
  await writeToCloud(cloud.db, owner.uid, [put('challengeMemberships', buildChallenge(owner.uid))]);
  await signIn(page, owner);
  await capture('family-failed', interceptCall('getHousehold', 'abort'), openPath('/family'));
  await page.unrouteAll();
  await capture('family-extreme', openPath('/family'), waitForText('family:household.balance'));
  await capture('budgets-shared', openPath('/budgets'), pressControl(/^(Salud|Health), /));
  await capture('challenges-extreme', openPath('/challenges'));
  await capture('challenge-extreme', pressControl(/^Enganche/));
  await capture('challenge-savings', pressControl('challenges:savings.title'));
});
