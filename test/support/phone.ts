import { PASSWORD, type Actor } from '@league/dev/actors/index.ts';
import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** One person's phone. It finds things as they would: by what they can see, in whole words. */
export class Phone {
  readonly page: Page;
  /** How many taps have been made, for the tap budgets. */
  taps = 0;

  constructor(page: Page) {
    this.page = page;
  }

  find(role: Role, name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Screens that are behind the front one stay in the page, and are left out here. */
  text(text: Name): Locator {
    const inFront = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(inFront);
  }

  async tap(name: Name, role: Role = 'button'): Promise<void> {
    this.taps += 1;
    await this.find(role, name).click();
  }

  async fill(label: Name, value: string): Promise<void> {
    await this.find('textbox', label).fill(value);
  }

  /** From the sign-in form. */
  async signInAs({ email }: Actor): Promise<void> {
    await this.fill('Email', email);
    await this.fill('Password', PASSWORD);
    await this.tap('Sign in');
  }

  async openCompetition(name: string): Promise<void> {
    await this.tap('Competitions', 'tab');
    await this.tap(new RegExp(`^${name} · `));
  }
}
