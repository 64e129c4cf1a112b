import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { pressControl, signIn, waitForText } from '../steps';

/** The user is a moderator, so that every screen opens. */
function createEmptyScene(name: string, prepare: (preview: Preview) => Promise<void>): Scene {
  return {
    name,
    login: null,
    needsEmptyBackend: true,
    async prepare(preview: Preview): Promise<void> {
      const { email } = await createTestUser({ role: 'moderator' });
      await signIn(preview.page, email);
      await prepare(preview);
    },
  };
}

export const scenes: Scene[] = [
  createEmptyScene('feed', async ({ page, navigate }) => {
    await navigate('Tabs', { screen: 'Discover' });
    await waitForText(page, 'No insights yet');
  }),
  createEmptyScene('find-travelers', async ({ page, navigate }) => {
    await navigate('FindTravelers');
    await waitForText(page, 'Bring your friends');
  }),
  createEmptyScene('reports', async ({ page, navigate }) => {
    await navigate('Reports');
    await waitForText(page, 'All clear');
  }),
  createEmptyScene('restricted', async ({ page, navigate }) => {
    await navigate('Reports');
    await pressControl(page, 'tab', 'Restricted');
  }),
];
