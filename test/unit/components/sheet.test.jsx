import { act, screen } from '@testing-library/react-native';
import { AppState, Keyboard, Platform } from 'react-native';
import { Sheet } from '../../../src/components/sheets/Sheet';
import { renderComponent } from '../../support/renderComponent';

const DISMISSAL_DURATION_MS = Platform.select({ ios: 500, android: 0 });

function Sheets({ visibleTitles }) {
  return ['First', 'Second'].map((title) => (
    <Sheet key={title} title={title} isVisible={visibleTitles.includes(title)} />
  ));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

describe('Sheet', () => {
  it('waits while another sheet is open', () => {
    renderComponent(<Sheets visibleTitles={['First']} />);

    screen.rerender(<Sheets visibleTitles={['First', 'Second']} />);

    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  it('opens only after the previous sheet has finished closing', () => {
    renderComponent(<Sheets visibleTitles={['First']} />);
    screen.rerender(<Sheets visibleTitles={['Second']} />);
    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(DISMISSAL_DURATION_MS));

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  it('covers its content in the app switcher', () => {
    AppState.currentState = 'inactive';

    renderComponent(<Sheets visibleTitles={['First']} />);

    expect(screen.getByTestId('privacy-overlay')).toBeOnTheScreen();
  });

  it('dismisses the keyboard', () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    renderComponent(<Sheets visibleTitles={['First']} />);

    expect(dismissSpy).toHaveBeenCalled();
  });
});
