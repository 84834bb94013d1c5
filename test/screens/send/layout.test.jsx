import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createSendApp, typeAmount } from '../../support/sendApp';

const CONTENT_WIDTH = 280;

const defaultImplementation = useKeyboardState.getMockImplementation();
afterEach(() => {
  useKeyboardState.mockImplementation(defaultImplementation);
});

function createSmallPhoneApp({ fontScale = 1, isKeyboardVisible = false }) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: isKeyboardVisible }));
  return createSendApp();
}

describe('Send quote with the keyboard open', () => {
  it.each([
    ['You send', '100', 'KES 8,038'],
    ['Grace gets', '8038', '$100.00'],
  ])('repeats the other amount in the footer for "%s"', async (label, text, expectedAmount) => {
    await createSmallPhoneApp({ isKeyboardVisible: true }).openQuote();

    await typeAmount(label, text);

    expect(screen.getByText(expectedAmount)).toBeOnTheScreen();
  });
});

describe('Send confirmation with 200% font size at 320 points', () => {
  it('shrinks a long amount to one line that is still larger than body text', async () => {
    const app = createSmallPhoneApp({ fontScale: 2 });
    app.mockQuote({ receiveAmount: '828626' });
    await app.openConfirmation();
    const [amount] = screen.getAllByText('KES 828,626');

    fireEvent(amount, 'layout', { nativeEvent: { layout: { width: CONTENT_WIDTH } } });

    expect(amount).toHaveStyle({ fontSize: 38 });
    expect(amount).toHaveProp('allowFontScaling', false);
  });

  it('limits the font scale of the pinned footer only', async () => {
    const app = createSmallPhoneApp({ fontScale: 2 });
    await app.openConfirmation();

    await app.setOnline(false);

    const footer = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));
    expect(footer.getByText("You're offline")).toHaveProp('maxFontSizeMultiplier', 1.5);
    expect(screen.getByText('to Grace Wanjiru')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  it('pins Confirm outside the scrolling content', async () => {
    await createSmallPhoneApp({ fontScale: 2 }).openConfirmation();

    const footer = within(screen.UNSAFE_getAllByType(ScrollView).at(-1));

    expect(screen.getByText('to Grace Wanjiru')).toBeOnTheScreen();
    expect(footer.queryByText('to Grace Wanjiru')).not.toBeOnTheScreen();
    expect(footer.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });
});
