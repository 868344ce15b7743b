// The preview uses NativeWind's web preset and CSS. These tests use its native
// preset and runtime, which support fewer classes and redefine some.

import { Pressable, View } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { vars } from 'nativewind';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { buildPalette } from '../../src/styles/palette';
import { listClassNames } from './listClassNames';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src');

const COLOR_VARIABLES = Object.fromEntries(
  Object.keys(buildPalette(1, false)).map(name => [`--color-${name}`, '1 2 3']),
);

function listSourceClassNames() {
  const classNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .map(String)
    .filter(name => /\.tsx?$/.test(name) && !name.includes('__tests__'))
    .flatMap(name =>
      listClassNames(
        name,
        readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'),
      ),
    );
  return Array.from(new Set(classNames));
}

function compileNativeCss() {
  return execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Returns the style of a pressed view, so that `active:` classes apply. */
function resolveStyle(className: string) {
  render(
    <View style={vars(COLOR_VARIABLES)}>
      <Pressable testID='styled' className={className} />
    </View>,
  );
  fireEvent(screen.getByTestId('styled'), 'pressIn');
  return screen.getByTestId('styled').props.style ?? {};
}

function hasNativeStyle(className: string) {
  const values = Object.values(resolveStyle(className));
  return values.length > 0 && !values.includes(undefined);
}

const css = compileNativeCss();
const sourceClassNames = listSourceClassNames();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css);
});

it('finds the classes of screens and of shared constants', () => {
  expect(sourceClassNames).toEqual(
    expect.arrayContaining(['flex-1', 'bg-danger-solid', 'text-brand']),
  );
});

it('detects a class that only a browser supports', () => {
  registerCSS('.grid { display: grid }');

  expect(hasNativeStyle('grid')).toBe(false);
});

it('compiles every class in src/ to a native style', () => {
  expect(sourceClassNames.filter(name => !hasNativeStyle(name))).toEqual([]);
});

it.each(sourceClassNames.filter(name => name.startsWith('font-')))(
  'resolves %s to a bundled font',
  className => {
    const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts'));

    expect(fileNames).toContain(`${resolveStyle(className).fontFamily}.ttf`);
  },
);

it('resolves a color token with its opacity', () => {
  expect(resolveStyle('bg-black/25')).toEqual({
    backgroundColor: 'rgba(1, 2, 3, 0.25)',
  });
});
