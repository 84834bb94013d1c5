import createConfig from '../../app.config';

function createConfigWith(variables) {
  const replacedEnv = jest.replaceProperty(process, 'env', variables);
  try {
    return createConfig();
  } finally {
    replacedEnv.restore();
  }
}

describe('app.config.js', () => {
  it('refuses an API address without HTTPS', () => {
    expect(() => createConfigWith({ API_URL: 'http://api.boab.test' })).toThrow(
      'API_URL must start with https://',
    );
  });

  it.each(['preview', 'production'])('names the settings that a %s build lacks', (profile) => {
    expect(() =>
      createConfigWith({ EAS_BUILD_PROFILE: profile, SUPPORT_PHONE: '1800 160 401' }),
    ).toThrow('requires API_URL, SUPPORT_EMAIL, SUPPORT_HOURS_EN, SUPPORT_HOURS_FR');
  });

  it('passes the API address to the app', () => {
    expect(createConfigWith({ API_URL: 'https://api.boab.test' }).extra.apiUrl).toBe(
      'https://api.boab.test',
    );
  });
});
