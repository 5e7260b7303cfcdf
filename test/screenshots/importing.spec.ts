import { renderPhoto } from '../../dev/samples/receipts/renderPhoto';
import { sampleStatement } from '../../dev/samples/statements/spec';
import { today } from '../browser/support/app';
import { openAsMember } from '../browser/support/member';
import { createStatementFile, toPdfFile } from '../browser/support/statements';
import { captureScreens } from './support/capture';
import {
  buildTypicalData,
  GUEST_TODAY,
  openWithGuestClock,
  UPLOAD_CHANGES,
} from './support/sampleData';
import { chooseFiles, interceptCall, openPath, pressControl, waitForText } from './support/steps';

const RECEIPT_LINES = [
  '^Cadena Comercial Oxxo, S.A. de C.V.',
  'FOLIO 4471\t14/03/2026 14:32',
  'CAFE SOLUBLE 200G\t85.50',
  'TOTAL\t$85.50',
];

captureScreens('review and history', async (page, capture) => {
  const openReview = openPath('/review/matching');
  const openMenu = [openReview, pressControl('review:menu.title')];
  await openWithGuestClock(page, [
    ...buildTypicalData(GUEST_TODAY),
    ...Object.values(UPLOAD_CHANGES).flat(),
  ]);
  await capture('review', openReview);
  await capture('review-duplicate', pressControl(/^Starbucks$/));
  await capture('review-row-form', pressControl('common:edit'));
  await capture('review-menu', ...openMenu);
  await capture('review-selection', pressControl('review:menu.select'), pressControl(/^Oxxo$/));
  await capture(
    'review-account',
    pressControl('review:selection.end'),
    ...openMenu,
    pressControl('review:account.change'),
  );
  await capture('review-extreme', openPath('/review/differing'));
  await capture('imports', openPath('/imports'));
  await capture('imports-statement', pressControl(/^24 /));
});

captureScreens('upload', async (page, capture) => {
  const statement = sampleStatement({ month: '2026-02', count: 12 });
  const validFile = await createStatementFile(statement, 'Febrero 2026.pdf');
  const lockedFile = await createStatementFile(
    { ...statement, password: 'XAXX010101000' },
    'Enero 2026.pdf',
  );
  const damagedFile = toPdfFile(validFile.buffer.subarray(0, 300), 'Marzo 2026.pdf');
  const uploadFiles = (...files) => [openPath('/upload'), chooseFiles('imports:pick.one', files)];
  await openAsMember(page);
  await capture('upload-consent', ...uploadFiles(damagedFile), waitForText('plans:consent.agree'));
  await capture(
    'upload-failed',
    pressControl('plans:consent.agree'),
    waitForText('imports:failed'),
  );
  await capture(
    'upload-batch',
    ...uploadFiles(validFile, lockedFile),
    waitForText('imports:password.label'),
  );
  await capture(
    'upload-progress',
    interceptCall('extractStatement', 'hang'),
    ...uploadFiles(validFile),
    waitForText('imports:steps.uploaded'),
  );
});

captureScreens('receipts', async (page, capture) => {
  const photo = {
    name: 'ticket.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderPhoto(RECEIPT_LINES),
  };
  await page.context().grantPermissions([]);
  await openAsMember(page, { changes: buildTypicalData(today()) });
  await capture('receipt-denied', openPath('/receipt'));
  await page.context().grantPermissions(['camera']);
  await capture('receipt-camera', openPath('/receipt'), waitForText('receipts:take'));
  await capture(
    'receipt-failed',
    interceptCall('extractReceipt', 'abort'),
    chooseFiles('receipts:gallery', [photo]),
    pressControl('receipts:read'),
    pressControl('plans:consent.agree'),
    waitForText('receipts:typeIn'),
  );
  await page.unrouteAll();
  await capture(
    'receipt-review',
    pressControl('receipts:read'),
    waitForText('receipts:review.title'),
  );
});
