import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';
import { pressButtons } from '../steps';

const login = TEST_LOGINS.newUser;

async function openWithLibrary(preview: Preview, route: string, access = 'full'): Promise<void> {
  await preview.page.evaluate(
    `wayleafPreview.dependencies.device.photoLibrary.loadGeneratedLibrary(2000, '${access}')`,
  );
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
];
