import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldMessage } from '../../../src/components/forms/FieldMessage';
import { Input } from '../../../src/components/forms/Input';
import { Notice } from '../../../src/components/feedback/Notice';
import { loadFonts } from '../../../src/shell/loadFonts';
import { renderComponent } from '../../support/renderComponent';

beforeAll(() => loadFonts());

describe('Input', () => {
  it.each([
    [undefined, 'Done'],
    ['next', 'Next'],
  ])(
    'with returnKeyType %s adds a %s key to the iOS number pad',
    (returnKeyType, expectedLabel) => {
      renderComponent(
        <Input aria-label="Amount" inputMode="decimal" returnKeyType={returnKeyType} />,
      );

      expect(screen.getByLabelText('Amount')).toHaveProp(
        'inputAccessoryViewButtonLabel',
        expectedLabel,
      );
    },
  );
});

describe('a screen reader', () => {
  it('announces the error of a field', () => {
    renderComponent(<FieldMessage errorMessage="Enter a name" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name');
  });

  it('announces a failed action', () => {
    renderComponent(<Notice tone="negative" message="Quote expired" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Quote expired');
  });
});
