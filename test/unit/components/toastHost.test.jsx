import { screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { ToastHost } from '../../../src/shell/ToastHost';
import { renderComponent } from '../../support/renderComponent';

jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

it('shows toasts without sliding under Reduce Motion', () => {
  renderComponent(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toMatchObject({ duration: 0 });
});
