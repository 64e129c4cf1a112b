import { renderLandingPage } from './landingPage';

test('offers to open the same path in the app', () => {
  expect(renderLandingPage('/plans/shared/abc_123')).toContain(
    'href="wayleaf://plans/shared/abc_123"',
  );
});

test('renders nothing for a path that contains markup', () => {
  expect(renderLandingPage('/trips/"><b>')).toBeNull();
});
