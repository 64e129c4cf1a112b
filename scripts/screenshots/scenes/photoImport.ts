import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import { applyNetworkState } from '../networkStates';
import type { Scene } from '../scene';
import { pressButtons, waitForText } from '../steps';

const login = TEST_LOGINS.newUser;

const PHOTO_LIBRARY = 'wayleafPreview.dependencies.device.photoLibrary';

async function loadLibrary({ page }: Preview, photoCount: number, access = 'full'): Promise<void> {
  await page.evaluate(`${PHOTO_LIBRARY}.loadGeneratedLibrary(${photoCount}, '${access}')`);
}

/** After `resolvedCount` calls, the library's `method` never resolves. */
async function stallLibraryReads(
  { page }: Preview,
  method: 'getExif' | 'getLocation',
  resolvedCount: number,
): Promise<void> {
  await page.evaluate(`{
    const readAsset = ${PHOTO_LIBRARY}.${method};
    let callCount = 0;
    ${PHOTO_LIBRARY}.${method} = (assetId) =>
      callCount++ < ${resolvedCount} ? readAsset(assetId) : new Promise(() => {});
  }`);
}

async function openWithLibrary(preview: Preview, route: string, access?: string): Promise<void> {
  await loadLibrary(preview, 2000, access);
  await preview.navigate(route);
}

async function findTrips(preview: Preview): Promise<void> {
  await openWithLibrary(preview, 'FindTrips');
  await pressButtons(preview.page, /^Start searching/);
  await preview.page.getByText('Search finished').waitFor();
}

async function reviewFoundTrips(preview: Preview): Promise<void> {
  await findTrips(preview);
  await pressButtons(preview.page, /^Review the next/);
  await preview.page.getByText(/^We found/).waitFor();
}

async function selectLatestDay(preview: Preview, access?: string): Promise<void> {
  await openWithLibrary(preview, 'ImportPhotos', access);
  await preview.page
    .getByRole('checkbox', { name: /^Select all/ })
    .first()
    .click();
}

async function reviewLatestDay(preview: Preview): Promise<void> {
  await selectLatestDay(preview);
  await pressButtons(preview.page, /^Import \d+ photos/);
  await preview.page.getByText(/^We found/).waitFor();
}

function createReviewScene(name: string, buttonName: RegExp): Scene {
  return {
    name,
    login,
    async prepare(preview) {
      await reviewLatestDay(preview);
      await pressButtons(preview.page, buttonName);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'import-file-picker', login, route: ['ImportPhotos'] },
  {
    name: 'import-permission',
    login,
    prepare: (preview) => openWithLibrary(preview, 'ImportPhotos', 'undetermined'),
  },
  {
    name: 'import-permission-refused',
    login,
    prepare: (preview) => openWithLibrary(preview, 'ImportPhotos', 'denied'),
  },
  { name: 'import-library', login, prepare: selectLatestDay },
  {
    name: 'import-library-limited',
    login,
    prepare: (preview) => selectLatestDay(preview, 'limited'),
  },
  { name: 'import-review', login, prepare: reviewLatestDay },
  { name: 'import-review-many', login, prepare: reviewFoundTrips },
  createReviewScene('import-needs-location', /^Needs location/),
  createReviewScene('import-edit-photos', /^Photos of/),
  createReviewScene('import-trip-options', /^Options for/),
  createReviewScene('import-rename', /^Rename/),
  { name: 'find-trips-start', login, prepare: (preview) => openWithLibrary(preview, 'FindTrips') },
  { name: 'find-trips-results', login, prepare: findTrips },
  { name: 'find-trips-no-library', login, route: ['FindTrips'] },
  { name: 'import-no-draft', login, route: ['ReviewImport', { origin: 'profile' }] },
  createReviewScene('import-discard', /^(Back|Close)$/),
  {
    name: 'import-progress',
    login,
    async prepare(preview: Preview): Promise<void> {
      await findTrips(preview);
      await stallLibraryReads(preview, 'getExif', 120);
      await pressButtons(preview.page, /^Review the next/);
      await waitForText(preview.page, 'Reading dates and places');
    },
  },
  {
    name: 'import-failed',
    login,
    async prepare(preview: Preview): Promise<void> {
      await selectLatestDay(preview);
      await applyNetworkState(preview.page, 'unanswered');
      await pressButtons(preview.page, /^Import \d+ photos/);
      await waitForText(preview.page, 'Your photos are still selected.');
    },
    expectedState: 'error',
  },
  {
    name: 'import-library-empty',
    login,
    async prepare(preview: Preview): Promise<void> {
      await loadLibrary(preview, 0);
      await preview.navigate('ImportPhotos');
      await waitForText(preview.page, 'No photos here');
    },
  },
  {
    name: 'find-trips-progress',
    login,
    async prepare(preview: Preview): Promise<void> {
      await openWithLibrary(preview, 'FindTrips');
      await stallLibraryReads(preview, 'getLocation', 900);
      await pressButtons(preview.page, /^Start searching/);
      await waitForText(preview.page, /^Review the next/);
    },
  },
  {
    name: 'find-trips-empty',
    login,
    async prepare(preview: Preview): Promise<void> {
      await loadLibrary(preview, 0);
      await preview.navigate('FindTrips');
      await waitForText(preview.page, 'No more trips to add');
    },
  },
];
