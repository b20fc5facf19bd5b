import { expect, test, type App } from './support/test';

const WORK_TRIP_ROW = /^Work, Kukatpally to HITEC City/;

async function chooseStation(app: App, field: 'From' | 'To', stationName: string) {
  await app.press(new RegExp(`^${field},`));
  await app.typeText(stationName);
  await app.press(new RegExp(`^${stationName}, \\w+ Line`));
}

async function planTrip(app: App, originName: string, destinationName: string) {
  await app.press('Plan trip');
  await chooseStation(app, 'From', originName);
  await chooseStation(app, 'To', destinationName);
  await app.press('Find route');
}

async function getCenter(app: App, name: string | RegExp) {
  const { x, y, width, height } = (await app.getControl(name).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function swipeRow(app: App, name: RegExp, distance: number) {
  const { x, y } = await getCenter(app, name);
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x + distance, y, { steps: 10 });
  await app.page.mouse.up();
}

test('1. Home shows the nearest station under 1.00 km', async ({ app }) => {
  await app.open('/');

  await expect(app.getControl(/^Nearest station, Kukatpally, 0\.33 km/)).toBeVisible();
});

test('2. Find route is disabled for the same station twice', async ({ app }) => {
  await app.open('/plan');

  await chooseStation(app, 'From', 'Ameerpet');
  await chooseStation(app, 'To', 'Ameerpet');

  await expect(app.getControl('Find route')).toBeDisabled();
});

test('3. a trip of 5 stations on one line has 4 in between and the slab fare', async ({ app }) => {
  await app.open('/');

  await planTrip(app, 'Miyapur', 'Moosapet');

  await expect(app.getControl('4 stations in between')).toBeVisible();
  await expect(app.getControl('fare, ₹40')).toBeVisible();
  await expect(app.getText(/^Change to/)).toHaveCount(0);
});

test('4. a trip across two lines lists the change and counts it in the time', async ({ app }) => {
  await app.open('/', { now: '2027-01-13T09:00:00+05:30' });

  await planTrip(app, 'Kukatpally', 'HITEC City');

  await expect(app.getText('3 min to Platform 3 · next train 09:20')).toBeVisible();
  await app.press('typical time, 34 minutes');
  await expect(app.page.getByRole('dialog')).toContainText(
    'On the train28 minChanging and walking3 minAverage wait3 min',
  );
});

test('5. a saved trip is on Home and in Saved trips after a restart', async ({ app, page }) => {
  await app.open('/trip/KUK/HTC');
  await app.press('Save');
  await app.typeText('Work');
  await app.press('Save trip');
  await expect(app.getText('Trip saved')).toBeVisible();

  await page.goto('/');

  await expect(app.getControl(WORK_TRIP_ROW)).toBeVisible();
  await app.press('See all');
  await expect(app.getControl('Options for Work')).toBeVisible();
});

test('6. Undo restores a trip that a swipe deleted', async ({ app }) => {
  await app.storeSavedTrips();
  await app.open('/saved');
  await swipeRow(app, WORK_TRIP_ROW, -150);
  await expect(app.getControl(WORK_TRIP_ROW)).toHaveCount(0);

  await app.press('Undo');

  await expect(app.getControl(WORK_TRIP_ROW)).toBeVisible();
});

test('7. Station detail gives the first train after the last has left', async ({ app }) => {
  await app.open('/stations/MYP', { now: '2027-01-13T23:40:00+05:30' });

  await expect(app.getText('No more trains today – first train at 06:00')).toBeVisible();
});

test('8. the alert fires at the station before the destination', async ({ app, page }) => {
  // A wide window shows the panel that rides the trip and lists the notifications.
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.open('/trip/KUK/MSP/alert', { vehicleFeed: 'silent' });
  await app.press('Start alert');
  await expect(app.getText('Alert on for Moosapet')).toBeVisible();

  await app.press('Ride at 30×');

  await expect(page.getByRole('log')).toContainText(
    'Get off at Moosapet, the stop after Balanagar',
    { timeout: 60_000 },
  );
  await expect(app.getText('Get off at Moosapet')).toBeVisible();
});

test('9. the alert explains and does not start without notifications', async ({ app }) => {
  await app.open('/trip/KUK/HTC/alert', { notifications: 'denied' });

  await app.press('Start alert');

  await expect(app.getText(/^The alert rings as a notification, so it can’t start/)).toBeVisible();
  await expect(app.getText(/^Alert on for/)).toHaveCount(0);
});

test('10. offline, a trip is planned and tracking shows the estimate', async ({ app, page }) => {
  await app.open('/', { vehicleFeed: 'silent' });
  // The phone bundles what the preview loads on demand, so only those files stay reachable.
  await page.route(
    url => !/^\/(tiles|assets)\//.test(url.pathname),
    route => route.abort(),
  );

  await planTrip(app, 'Kukatpally', 'HITEC City');
  await expect(app.getControl('fare, ₹60')).toBeVisible();
  await app.press('Track train');

  await expect(app.getText('Live position unavailable – showing timetable estimate')).toBeVisible();
});

test('11. Urdu translates and mirrors the app', async ({ app, page }) => {
  await app.open('/settings');

  await Promise.all([page.waitForEvent('load'), app.press('اردو', 'radio')]);

  await expect(page.getByRole('heading', { name: 'سیٹنگز' })).toBeVisible();
  expect((await getCenter(app, 'واپس')).x).toBeGreaterThan(300);
});

test('11. Urdu mirrors the swipe that deletes', async ({ app }) => {
  await app.storeSavedTrips();
  await app.open('/saved', { language: 'ur' });

  await swipeRow(app, /^Work,/, 150);

  await expect(app.getControl('واپس لائیں')).toBeVisible();
});

test('11. the Hindi script puts Hindi names on the map', async ({ app }) => {
  await app.open('/settings');

  await app.press('हिन्दी', 'radio');
  await app.press('Back');
  await app.press('Map', 'tab');

  await expect(app.getText('अमीरपेट')).toBeVisible();
});

test('12. Phases totals the lengths of the open lines', async ({ app }) => {
  await app.open('/phases');

  // 27.956 + 26.741 + 8.44 km
  await expect(app.getText('63.1')).toBeVisible();
});
