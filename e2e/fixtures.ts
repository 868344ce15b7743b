import { test as baseTest, expect } from '@playwright/test';

import { Preview } from './Preview';

interface Fixtures {
  /** Opens a further tab, which is a further phone with a fresh install. */
  openPhone: () => Promise<Preview>;
  /** Phone 1, with the sample places and Plus. */
  preview: Preview;
}

/** A console warning or error on any phone fails the test. */
export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ context }, provideFixture) => {
    const consoleMessages: string[] = [];
    context.on('weberror', error =>
      consoleMessages.push(String(error.error())),
    );
    context.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        consoleMessages.push(message.text());
      }
    });

    await provideFixture(async () => {
      const preview = new Preview(await context.newPage());
      await preview.loadPage();
      return preview;
    });

    expect(consoleMessages).toEqual([]);
  },

  preview: async ({ openPhone }, provideFixture) => {
    await provideFixture(await openPhone());
  },
});

export { expect };
