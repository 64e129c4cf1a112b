export const TEST_PASSWORD = 'wayleaf-dev';

export const TEST_LOGINS = {
  newUser: { uid: 'noor', email: 'noor@example.test', description: 'new user without trips' },
  traveler: { uid: 'maya', email: 'maya@example.test', description: 'well-travelled user' },
  moderator: { uid: 'morgan', email: 'morgan@example.test', description: 'moderator' },
} as const;
