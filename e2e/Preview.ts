import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Drives one tab of the preview: the app and its simulator panel. */
export class Preview {
  readonly phone: Locator;
  readonly panel: Locator;

  constructor(readonly page: Page) {
    this.phone = page.getByRole('main', { name: 'Phone' });
    this.panel = page.getByRole('complementary', { name: 'Simulator' });
  }

  async loadPage() {
    await this.page.goto('/');
    await this.phone.getByRole('heading').first().waitFor();
  }

  getControl(role: Role, name: string | RegExp) {
    return this.phone.getByRole(role, { name, exact: true });
  }

  async waitForText(text: string | RegExp) {
    await this.phone
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
      .waitFor();
  }

  async pressButton(name: string | RegExp) {
    await this.getControl('button', name).click();
  }

  async typeText(label: string, text: string, index = 0) {
    await this.getControl('textbox', label).nth(index).fill(text);
  }

  async openTab(name: string) {
    await this.getControl('tab', name).click();
  }

  async openPlace(name: string) {
    await this.pressButton(new RegExp(`^${name},`));
  }

  async pressPanelButton(name: string) {
    await this.panel.getByRole('button', { name, exact: true }).click();
  }

  async selectPanelOption(name: string, option: string) {
    await this.panel
      .getByRole('combobox', { name, exact: true })
      .selectOption(option);
  }

  async setPanelCheckbox(name: string, isChecked: boolean) {
    await this.panel
      .getByRole('checkbox', { name, exact: true })
      .setChecked(isChecked);
  }

  /** Erases the sample data and passes the first-run lock screen. */
  async startFreshInstall() {
    await this.pressPanelButton('Fresh install');
    await this.pressButton('Get started');
  }
}
