import { buildHome } from '../../support/fixtures';
import {
  advanceTime,
  createTestApp,
  mountFirstScreen,
  pressButton,
  pressControl,
} from '../../support/testApp';

mountFirstScreen();

describe("the account's language", () => {
  it('is left alone by a phone in another language, which asks for its own', async () => {
    const app = createTestApp();
    app.api.onGet('/home').reply(200, buildHome({ user: { ...app.user, language: 'fr' } }));
    await app.open('Home');

    await advanceTime(11_000);

    expect(app.listRequests('patch', '/me')).toEqual([]);
    expect(app.listRequests('get', '/home').at(-1).headers['Accept-Language']).toBe('en');
  });

  it('receives a choice made offline once, after reconnecting', async () => {
    const app = createTestApp();
    app.api.onPatch('/me').reply(200, { ...app.user, language: 'fr' });
    await app.open('Settings');
    await app.setOnline(false);
    await pressButton(/Language/);
    await pressControl('radio', 'Français');

    await app.setOnline(true);
    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.listRequests('patch', '/me')).toMatchObject([
      { body: { language: 'fr' }, headers: { 'Accept-Language': 'fr' } },
    ]);
  });
});
