import {
  languageChosen,
  selectLanguage,
  selectUnsavedLanguage,
} from '../../src/features/preferencesSlice';
import { sessionEnded, sessionStarted } from '../../src/features/sessionSlice';
import { createStore } from '../../src/store/createStore';
import { createFakeDeviceServices } from '../support/fakeDeviceServices';
import { buildUser } from '../support/fixtures';

const signInEnglishUser = sessionStarted({ token: 'token-2', user: buildUser({ language: 'en' }) });

function reduceActions(actions) {
  const store = createStore({ deviceServices: createFakeDeviceServices() });
  actions.forEach((action) => store.dispatch(action));
  const state = store.getState();
  return { language: selectLanguage(state), unsavedLanguage: selectUnsavedLanguage(state) };
}

describe('the next user of a phone', () => {
  it("gets their account's language in place of the previous user's", () => {
    const preference = reduceActions([languageChosen('fr'), sessionEnded(), signInEnglishUser]);

    expect(preference).toEqual({ language: 'en', unsavedLanguage: null });
  });

  it('keeps a language that they chose before signing in', () => {
    const preference = reduceActions([sessionEnded(), languageChosen('fr'), signInEnglishUser]);

    expect(preference).toEqual({ language: 'fr', unsavedLanguage: 'fr' });
  });
});
