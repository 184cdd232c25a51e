import { expect, it } from 'vitest';

import { createOwnerPhone } from '../support/phone-fixtures';

it("deletes exported files together with the membership's database", async () => {
  const { phone } = await createOwnerPhone();
  await phone.device.files.shareFile({
    fileName: 'statement.csv',
    mimeType: 'text/csv',
    content: 'Ali',
  });

  await phone.account.signOut();

  expect(phone.device.files.sharedFiles).toEqual([]);
});
