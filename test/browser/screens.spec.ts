import { test } from './tour';

const BACKUP_PATH = 'test/fixtures/spec-fields-only.json';

test('first launch screens', async ({ tour }) => {
  const { t, tap, tab, type, capture, scrollDown } = await tour('', 'empty');
  await capture('welcome');
  await tap('welcome.addChild');
  await tap('common.save');
  await capture('child-editor-error');
  await type(t('child.name'), 'Léa');
  await capture('child-editor');
  await tap('common.save');
  await capture('today-empty');
  for (const name of ['Missions', 'Progress', 'Rewards']) {
    await tab(name);
    await capture(`${name.toLowerCase()}-empty`);
  }
  await tab('Progress');
  await tap('gallery.open');
  await capture('gallery-empty');
  await tap('common.back');
  await tab('Settings');
  await tap('daysOff.title');
  await capture('days-off-empty');
  await tap('common.back');
  await tab('Today');
  await tap('mission.add');
  await capture('mission-editor-new');
  await tap('common.morePictures');
  await scrollDown();
  await capture('mission-editor-all-pictures');
});

test('review screens', async ({ tour }) => {
  const { tap, find, capture, scrollDown, selectChild } = await tour();
  await capture('today');
  await scrollDown();
  await capture('today-scrolled');
  await tap('today.startReview');
  for (const index of [0, 1, 2]) await find('checkbox').nth(index).click();
  await capture('review');
  await tap('common.close');
  await capture('discard-dialog');
  await tap('discard.cancel');
  await tap('review.finish');
  await capture('review-result');
  await tap('mastery.validate');
  await capture('validate-dialog');
  await tap('mastery.validate');
  await capture('bloom');
  await tap('common.done');
  await tap('common.done');
  await capture('today-reviewed');
  await selectChild(1);
  await tap('today.startReview');
  await find('radio').nth(2).click();
  await capture('review-day-off');
  await find('radio').nth(6).click();
  await tap('review.finish');
  await capture('review-result-no-seed');
  await tap('common.done');
  await selectChild(2);
  await capture('today-yesterday-prompt');
});

test('nothing-due screens', async ({ tour }) => {
  const { t, tap, type, find, capture } = await tour('', 'empty');
  await tap('welcome.addChild');
  await type(t('child.name'), 'Léa');
  await tap('common.save');
  await tap('mission.add');
  await type(t('common.title'), 'Piano');
  await find('checkbox').first().click();
  await tap('common.save');
  await capture('today-nothing-due');
  await tap('today.earlierReview');
  await capture('review-nothing-due');
  await tap('common.close');
  await tap('childView.enter');
  await capture('child-today-nothing-due');
});

test('mission screens', async ({ tour }) => {
  const { t, tab, tap, find, capture, scrollDown, pressFirst } = await tour();
  await tab('Missions');
  await capture('missions');
  await scrollDown();
  await capture('missions-archived');
  await pressFirst(new RegExp(t('mission.everyDay')));
  for (const index of [0, 1, 2, 3]) await find('checkbox').nth(index).click();
  await scrollDown();
  await capture('mission-editor-edit');
  await tap('mission.delete');
  await capture('mission-delete-dialog');
  await tap('common.cancel');
  await tap('common.save');
  await tap('mission.add');
  await tap('common.save');
  await capture('mission-editor-error');
  await scrollDown();
  await capture('mission-editor-siblings');
});

test('progress screens', async ({ tour }) => {
  const { tab, tap, capture, scrollDown, selectChild, pressFirst } = await tour();
  await tap('today.startReview');
  await tap('review.allDone');
  await tap('review.finish');
  await tap('common.done');
  await tab('Progress');
  await capture('progress');
  await tap('gallery.open');
  await capture('gallery');
  await pressFirst(/2027$/);
  await capture('mastered-mission');
  await tap('common.done');
  await tap('common.back');
  await selectChild(1);
  await scrollDown();
  await capture('progress-legend');
  await tap('calendar.title');
  await capture('calendar');
  await tap('calendar.previousMonth');
  await scrollDown();
  await capture('calendar-past-month');
  await tap('common.back');
  await tab('Today');
  await tap('today.takeDayOff');
  await capture('days-off-editor');
  await tap('common.save');
  await capture('today-day-off');
});

test('reward screens', async ({ tour }) => {
  const { t, tab, tap, tapStart, type, capture, scrollDown } = await tour();
  await tab('Rewards');
  await capture('rewards');
  await tapStart('reward.redeem', { name: '' });
  await capture('redeem-dialog');
  await tap('reward.confirm');
  await capture('redemption-result');
  await tap('common.done');
  await tap('reward.add');
  await capture('reward-editor');
  await type(t('reward.cost'), '0');
  await tap('common.save');
  await capture('reward-editor-error');
  await tap('common.close');
  await tap('discard.confirm');
  await tapStart('reward.editLabel', { title: '.*', cost: '' });
  await tap('reward.delete');
  await capture('reward-delete-dialog');
  await tap('common.cancel');
  await tap('common.close');
  await scrollDown(750);
  await capture('rewards-history');
  await tapStart('reward.undo');
  await capture('undo-dialog');
});

test('settings screens', async ({ tour }) => {
  const { t, tab, tap, tapStart, capture, scrollDown, chooseFile, pressFirst } = await tour();
  await tab('Settings');
  await capture('settings');
  await scrollDown();
  await capture('settings-scrolled');
  await tap('about.title');
  await capture('about');
  await tap('common.back');
  await chooseFile(t('backup.import'), {
    name: 'notes.json',
    mimeType: 'text/plain',
    buffer: Buffer.from('Milk'),
  });
  await capture('import-error-dialog');
  await tap('common.ok');
  await chooseFile(t('backup.import'), BACKUP_PATH);
  await capture('import-confirmation');
  await tap('common.close');
  await tap('daysOff.title');
  await capture('days-off');
  await tap('daysOff.stop');
  await capture('days-off-stop-dialog');
  await tap('common.cancel');
  await tapStart('daysOff.remove');
  await capture('days-off-remove-dialog');
  await tap('common.cancel');
  await tapStart('daysOff.edit');
  await capture('days-off-editor-repeat');
  await tap('common.close');
  await tap('common.back');
  await tap('settings.manageChildren');
  await capture('manage-children');
  await pressFirst(/5 missions/);
  await tap('child.delete');
  await capture('child-delete-dialog');
});

test('child view screens', async ({ tour }) => {
  const { tab, tap, find, capture } = await tour();
  await tap('childView.enter');
  await tap('today.startReview');
  for (const index of [0, 1]) await find('checkbox').nth(index).click();
  await capture('child-review');
  await tap('review.finish');
  await tap('common.done');
  await capture('child-today');
  await tab('Progress');
  await capture('child-progress');
  await tab('ChildGallery');
  await capture('child-gallery');
  await tap('childView.leave');
  await tap('childView.challengeSubmit');
  await capture('parent-challenge-dialog');
});

test('unreadable data screens', async ({ tour }) => {
  const { tab, tapStart, capture } = await tour('fault=read');
  await capture('load-error');
  await tab('Settings');
  await tapStart('backup.recover');
  await capture('recovery-dialog');
});

test('write error screen', async ({ tour }) => {
  const { tap, capture } = await tour('fault=write');
  await tap('today.startReview');
  await tap('review.finish');
  await capture('write-error');
});

test('blocked reminder screen', async ({ tour }) => {
  const { tab, capture } = await tour('fault=notifications');
  await tab('Settings');
  await capture('reminder-blocked');
});

test('busy export screen', async ({ tour }) => {
  const { tab, tap, capture } = await tour('fault=busy');
  await tab('Settings');
  await tap('backup.export');
  await capture('export-busy');
});

test('crash screen', async ({ tour }) => {
  const { tab, capture } = await tour('fault=crash');
  await tab('Settings');
  await capture('crash');
});
