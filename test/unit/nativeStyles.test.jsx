import { fireEvent, render, screen } from '@testing-library/react-native';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { Pressable, View } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { inlineRem } from '../../nativewind.config';
import { Button } from '../../src/components/buttons/Button';
import { Text } from '../../src/components/text/Text';
import { ThemeProvider } from '../../src/components/layout/ThemeProvider';
import palettes from '../../src/constants/colors.json';

const stylesheet = execSync('npx tailwindcss --input global.css', {
  env: { ...process.env, NATIVEWIND_OS: 'ios' },
  encoding: 'utf8',
  stdio: 'pipe',
});

/** Lists the words of each className in src/, and of any other phrase that has a generated class. */
function listUsedClasses() {
  const selectors = stylesheet.replaceAll('\\', '');
  const isGenerated = (word) => word.includes('-') && selectors.includes(`\n.${word} {`);

  const classes = readdirSync('src', { recursive: true })
    .filter((path) => /\.jsx?$/.test(path))
    .flatMap((path) => [
      ...readFileSync(`src/${path}`, 'utf8').matchAll(
        /(lassName=|className: )?(["'`])([\w %./:[\]-]+)(?:\2|\$)/g,
      ),
    ])
    .flatMap(([, attribute, , text]) => {
      const words = text.trim().split(' ');
      return attribute || (words.length > 1 && words.some(isGenerated)) ? words : [];
    });
  return [...new Set(classes)];
}

function ThemedView({ scheme, className }) {
  return (
    <ThemeProvider scheme={scheme}>
      <View testID="view" className={className} />
    </ThemeProvider>
  );
}

beforeEach(() => {
  setupAllComponents();
  registerCSS(stylesheet, { inlineRem });
});

describe('the stylesheet on a phone', () => {
  it('gives every class in src/ a style', () => {
    const usedClasses = listUsedClasses();

    const ignoredClasses = usedClasses.filter((className) => {
      render(
        <ThemeProvider>
          <Pressable testID="view" className={className} />
        </ThemeProvider>,
      );
      fireEvent(screen.getByTestId('view'), 'pressIn');
      const values = Object.values(screen.getByTestId('view').props.style ?? {});
      return values.length === 0 || values.includes(undefined);
    });

    expect(usedClasses).toEqual(expect.arrayContaining(['text-body', 'active:opacity-70']));
    expect(ignoredClasses).toEqual([]);
  });

  it.each([
    ['h-11', { height: 44 }],
    ['-m-[5px]', { margin: -5 }],
    ['inset-0', { inset: 0 }],
    ['min-w-[49.9%]', { minWidth: '49.9%' }],
    ['bg-scrim', { backgroundColor: palettes.light.scrim }],
  ])('converts %s to %j', (className, expectedStyle) => {
    render(<ThemedView scheme="light" className={className} />);

    expect(screen.getByTestId('view')).toHaveStyle(expectedStyle);
  });

  it('follows a change of the colour scheme', () => {
    render(<ThemedView scheme="light" className="bg-surfaceMuted" />);

    screen.rerender(<ThemedView scheme="dark" className="bg-surfaceMuted" />);

    expect(screen.getByTestId('view')).toHaveStyle({ backgroundColor: palettes.dark.surfaceMuted });
  });

  it('uses the palette of the nearest ThemeProvider', () => {
    render(
      <ThemeProvider scheme="light">
        <ThemedView scheme="dark" className="bg-surface" />
      </ThemeProvider>,
    );

    expect(screen.getByTestId('view')).toHaveStyle({ backgroundColor: palettes.dark.surface });
  });

  it('applies a class that appears after the first render', () => {
    render(<ThemedView scheme="light" className="border" />);

    screen.rerender(<ThemedView scheme="light" className="border border-negative" />);

    expect(screen.getByTestId('view')).toHaveStyle({ borderColor: palettes.light.negative });
  });

  it('merges the classes of Text with its style', () => {
    render(
      <Text variant="title" style={{ fontSize: 30 }}>
        Markets
      </Text>,
    );

    expect(screen.getByText('Markets')).toHaveStyle({
      color: palettes.light.text,
      fontFamily: 'Inter_700Bold',
      fontSize: 30,
      lineHeight: 34,
      letterSpacing: expect.closeTo(-0.6),
    });
  });

  it('dims and shrinks a pressed button', () => {
    render(<Button label="Confirm" />, { wrapper: ThemeProvider });

    fireEvent(screen.getByRole('button'), 'pressIn');

    expect(screen.getByRole('button')).toHaveStyle({
      opacity: expect.closeTo(0.7),
      transform: [{ scaleX: expect.closeTo(0.97) }, { scaleY: expect.closeTo(0.97) }],
    });
  });
});
