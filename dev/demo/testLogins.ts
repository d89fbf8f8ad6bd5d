export const TEST_LOGINS = {
  owner: {email: 'owner@example.com', description: 'Pro, a year of history'},
  member: {email: 'member@example.com', description: 'Member of that workspace'},
  free: {email: 'free@example.com', description: 'Free plan, one printer'},
};
