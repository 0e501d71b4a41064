import { addresses, expect, signIn, test } from './support/index.js';
import { getButton } from './support/locators.js';

const MEDIA_URL_PATTERN = '**/media/**';

const getImageWidth = (locator) =>
  locator
    .locator('img')
    .last()
    .evaluate((image) => image.naturalWidth);

/** Returns a real image file. Its content is irrelevant, so it is a screenshot. */
async function createImageFile(page, type = 'jpeg') {
  return {
    name: `photo.${type}`,
    mimeType: `image/${type}`,
    buffer: await page.screenshot({ type }),
  };
}

async function chooseFiles(page, buttonName, files) {
  await getButton(page, buttonName).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(files);
}

test('Photos: a second browser sees photos being added, made the cover and removed', async ({
  page,
  agency,
  openDevice,
}) => {
  const { id } = await agency.addPerson({ fullName: 'Amara Okafor' });
  const getPerson = () => agency.getRecord('people', id);
  await signIn(page, agency.admin, `/people/${id}`);
  const secondPage = await openDevice(await agency.addUser({ role: 'staff' }), {
    path: `/people/${id}`,
  });

  await chooseFiles(page, 'Add photo', [
    await createImageFile(page),
    await createImageFile(page, 'png'),
  ]);
  // The thumbnail of a 390 x 844 image is 222 x 480.
  await expect.poll(() => getImageWidth(getButton(secondPage, 'Photo 2 of 2'))).toBe(222);
  const secondKey = (await getPerson()).photoKeys[1];

  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').click();
  await getButton(page, 'Use as cover').click();
  await expect.poll(getPerson).toMatchObject({ coverPhotoKey: secondKey });

  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(secondPage, 'Photo 1 of 1')).toBeVisible();
  await expect
    .poll(async () => (await fetch(`${addresses.urls.standIns}/media/${secondKey}`)).status)
    .toBe(404);
});

test('Photos: a photo from the form survives a failed upload and a reload', async ({
  page,
  agency,
}) => {
  const { id } = await agency.addPerson({ fullName: 'Amara Okafor' });
  await signIn(page, agency.admin, `/people/${id}`);
  await page.route(MEDIA_URL_PATTERN, (route) => route.abort());

  await getButton(page, 'Edit').click();
  await chooseFiles(page, 'Add photo', [await createImageFile(page)]);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Upload failed')).toBeVisible();
  expect((await agency.getRecord('people', id)).photoKeys).toEqual([]);

  await page.unroute(MEDIA_URL_PATTERN);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
});

test('Photos: oversized, unsupported and corrupt files are refused with the reason', async ({
  page,
  agency,
}) => {
  const { id } = await agency.addPerson({ fullName: 'Amara Okafor' });
  await signIn(page, agency.admin, `/people/${id}`);
  const photo = await createImageFile(page);

  for (const [changes, expectedMessage] of [
    [{ buffer: Buffer.concat([photo.buffer], 10 * 1024 * 1024 + 1) }, 'at most 10 MB'],
    [{ name: 'photo.gif', mimeType: 'image/gif' }, 'Only JPEG and PNG'],
    [{ buffer: Buffer.from('not an image') }, 'could not be read'],
  ]) {
    await chooseFiles(page, 'Add photo', [{ ...photo, ...changes }]);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
});

test("Photos: an event's attachment reaches its talent, read-only", async ({
  page,
  agency,
  openDevice,
}) => {
  const talent = await agency.addUser({ role: 'talent' });
  const { id } = await agency.addEvent({ people: [talent] });
  await signIn(page, agency.admin, `/events/${id}`);
  await chooseFiles(page, 'Add attachment', [await createImageFile(page)]);

  const talentPage = await openDevice(talent, { path: `/events/${id}` });
  await getButton(talentPage, 'Attachment 1 of 1').click();
  await expect.poll(() => getImageWidth(talentPage.getByRole('dialog'))).toBe(390);
  await expect(getButton(talentPage, 'Remove attachment')).toHaveCount(0);
});
