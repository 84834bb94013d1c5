export const TEST_PASSWORD = 'boab-dev-password';

export const TEST_LOGINS = {
  customer: { email: 'amina@boab.test', description: 'approved customer with history' },
  newCustomer: { email: 'new@boab.test', description: 'new customer, not verified' },
  operator: { email: 'operator@boab.test', description: 'operator' },
};
