import {
  dropNextResponse,
  expect,
  getButton,
  goOffline,
  goOnline,
  pickPhoto,
  restartApp,
  test,
} from './support';
import { createMeal, listMeals, openLog } from './support/journal';
import {
  findRowNumberByAmount,
  getAmountField,
  getNameField,
  getUsedAnalysisCount,
  reviewMealPhoto,
  startManualEntry,
  takeMealPhoto,
} from './support/meals';
import { createPost } from './support/posts';

test('acceptance check 1: a saved photo meal is in the Log and leaves 4/5 analyses', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);

  await takeMealPhoto(page);
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('1 meal', { exact: true })).toBeVisible();
  await getButton(page, 'Record').click();
  await expect(page.getByText('4/5 today')).toBeVisible();
  await expect
    .poll(() => listMeals(account))
    .toMatchObject([{ source: 'ai', editedAfterAi: false }]);
});

test('acceptance check 2: at the limit, Camera offers a Manual entry that saves', async ({
  page,
  account,
  openApp,
}) => {
  await account.api.setUsage({ analyses: 5 });
  await openApp(account);
  await getButton(page, 'Record').click();
  await expect(page.getByText('0/5 today')).toBeVisible();

  await getButton(page, 'Camera').click();
  await expect(page.getByText('No analyses left today')).toBeVisible();
  await getButton(page, 'Manual entry').click();
  await page.getByLabel('Dish name').fill('Lentil soup');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Lentil soup/)).toBeVisible();
  await expect.poll(() => listMeals(account)).toMatchObject([{ source: 'manual' }]);
});

test('acceptance check 4: an unreachable model uses no quota and the photo is kept', async ({
  page,
  account,
  openApp,
  setModelMode,
}) => {
  await setModelMode('unreachable');
  await openApp(account);

  await takeMealPhoto(page);
  await expect(page.getByText('Analysis failed')).toBeVisible();
  await getButton(page, 'Manual entry').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listMeals(account))
    .toMatchObject([{ source: 'manual', aiStatus: 'failed', photoKey: expect.any(String) }]);
  expect(await getUsedAnalysisCount(account)).toBe(0);
});

test('acceptance check 5: a corrected ingredient is saved as edited after AI', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await reviewMealPhoto(page);
  const rowNumber = await findRowNumberByAmount(page, '100');

  await getNameField(page, rowNumber).fill('Brown rice');
  await getAmountField(page, rowNumber).fill('150');
  await getButton(page, 'Save').click();

  await expect.poll(() => listMeals(account)).toMatchObject([{ editedAfterAi: true }]);
  const [meal] = await listMeals(account);
  expect(meal?.ingredients[rowNumber - 1]).toMatchObject({
    name: 'Brown rice',
    amount: 150,
    unit: 'g',
  });
});

test('saving a corrected meal recomputes its ranges with one analysis', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await reviewMealPhoto(page);

  await getAmountField(page, 1).fill('333');
  await getButton(page, 'Save').click();

  await expect.poll(() => listMeals(account)).toMatchObject([{ isNutritionOutdated: false }]);
  expect(await getUsedAnalysisCount(account)).toBe(2);
});

test('a corrected draft resumes after a restart without a second analysis', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await reviewMealPhoto(page);
  await page.getByLabel('Dish name').fill('Sunday lunch');

  await restartApp(page);
  await getButton(page, 'Record').click();
  await getButton(page, 'Resume draft').click();

  await expect(page.getByLabel('Dish name')).toHaveValue('Sunday lunch');
  expect(await getUsedAnalysisCount(account)).toBe(1);
});

test('a retry after a lost response is not charged again', async ({
  page,
  account,
  openApp,
  apiUrl,
}) => {
  await dropNextResponse(page, `${apiUrl}/meals/analyze`);
  await openApp(account);
  await takeMealPhoto(page);

  await getButton(page, 'Try again').click();

  await expect(page.getByText('AI estimate')).toBeVisible();
  expect(await getUsedAnalysisCount(account)).toBe(1);
});

test('a manual meal shows catalog ranges for a suggested ingredient', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await startManualEntry(page);

  await getNameField(page, 1).fill('appl');
  await getButton(page, 'Apple').click();
  await getAmountField(page, 1).fill('100');

  await expect(page.getByText('46–58 kcal')).toBeVisible();
});

test('Log again copies an AI meal in three taps and uses no quota', async ({
  page,
  account,
  openApp,
}) => {
  await openApp(account);
  await takeMealPhoto(page);
  await getButton(page, 'Save').click();

  await getButton(page, 'Record').click();
  await getButton(page, /^Log .+ again$/).click();
  await getButton(page, 'Save').click();

  await expect.poll(() => listMeals(account)).toHaveLength(2);
  const [copy, original] = await listMeals(account);
  expect(copy).toMatchObject({
    source: 'ai',
    photoKey: original?.photoKey,
    nutrition: original?.nutrition,
  });
  expect(await getUsedAnalysisCount(account)).toBe(1);
});

test('a photo saved offline can be analyzed later', async ({ page, account, openApp }) => {
  await openApp(account);
  await expect(getButton(page, 'Record')).toBeVisible();
  await goOffline(page);
  await takeMealPhoto(page);
  await page.getByLabel('Dish name').fill('Picnic');
  await getButton(page, 'Save').click();
  await goOnline(page);

  await getButton(page, /^Picnic/).click();
  await getButton(page, 'Analyze photo').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listMeals(account))
    .toMatchObject([{ dishName: 'Picnic', source: 'ai', aiStatus: 'done' }]);
});

test('an edit can change the photo and keeps the date of another time zone', async ({
  page,
  account,
  openApp,
}) => {
  const photoKey = await account.api.uploadPhoto();
  const localDate = new Date().toISOString().slice(0, 10);
  await createMeal(account, {
    photoKey,
    eatenAt: `${localDate}T00:30:00+01:00`,
    timezoneOffset: 60,
  });
  await openApp(account);
  await openLog(page);
  await getButton(page, /^Chickpea curry/).click();

  await getButton(page, /^Edit/).click();
  await getButton(page, 'Change photo').click();
  await pickPhoto(getButton(page, 'Choose from library'));
  await expect(getButton(page, 'Change photo')).toBeEnabled();
  await getButton(page, 'Save').click();

  await expect.poll(() => listMeals(account)).not.toMatchObject([{ photoKey }]);
  expect(await listMeals(account)).toMatchObject([{ localDate, photoKey: expect.any(String) }]);
});

test("saving a post's meal returns to the comment that was being typed", async ({
  page,
  account,
  createAccount,
  openApp,
}) => {
  const post = await createPost(await createAccount());
  const commentField = page.getByRole('textbox', { name: /comment/i });
  await openApp(account, { path: `/posts/${post.id}` });
  await commentField.fill('Making this tonight');

  await getButton(page, 'Log this meal').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Meal saved')).toBeVisible();
  await expect(commentField).toHaveValue('Making this tonight');
});

test('an analysis that was charged but not applied can be used at the limit', async ({
  page,
  account,
  openApp,
}) => {
  const photoKey = await account.api.uploadPhoto();
  await account.api.post('/meals/analyze', { photoKey });
  await createMeal(account, { photoKey, ingredients: [] });
  await account.api.setUsage({ analyses: 5 });
  await openApp(account);
  await openLog(page);

  await getButton(page, /^Chickpea curry/).click();
  await getButton(page, 'Use the AI estimate').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => listMeals(account)).toMatchObject([{ source: 'ai' }]);
});
