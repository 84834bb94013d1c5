import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createTranslator } from '../../src/locales/createTranslator';
import { createStore } from '../../src/store/createStore';
import { createFakeDeviceServices } from './fakeDeviceServices';

/** Renders a shared component with a store and English text, and without the navigator. */
export function renderComponent(element) {
  const store = createStore({ deviceServices: createFakeDeviceServices() });
  const i18n = createTranslator('en');
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </Provider>
  );
  render(element, { wrapper });
}
