export const RATE_ALERT = { countryCode: 'KE', target: '86' };

export async function createAlert(user, fields = RATE_ALERT) {
  return (await user.post('/alerts', fields).expect(201)).body;
}
