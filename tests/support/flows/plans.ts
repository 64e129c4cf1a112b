import { screen } from '@testing-library/react-native';

import { seedPlan } from '../fixtures/plans';
import { navigate, renderApp } from '../renderApp';
import { createTestUser } from '../users';

export const STOPS = [
  { placeName: 'West', lng: -9.15 },
  { placeName: 'East', lng: -9.11 },
  { placeName: 'Middle', lng: -9.13 },
];

export async function openOwnPlan(fields = {}, stops = STOPS) {
  const user = await createTestUser();
  const plan = await seedPlan(user.id, fields, stops);
  const app = await renderApp({ user });
  await navigate('PlanDetail', { planId: plan.id });
  await screen.findByText(stops[0].placeName);
  return { ...app, user, plan };
}
