import { chromium, type BrowserContext, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

type LaunchOptions = Parameters<typeof chromium.launchPersistentContext>[1];

/** A browser profile on disk, whose data outlives the browser. It starts empty. */
export class Profile {
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'audit-profile-'));
  private context: BrowserContext | undefined;

  constructor(
    private readonly options: LaunchOptions,
    private readonly onLaunch?: (context: BrowserContext) => Promise<void>,
  ) {}

  /** Starts the browser, closing it first if it runs, and returns a blank tab. */
  async launch(): Promise<Page> {
    await this.close();
    this.context = await chromium.launchPersistentContext(this.folder, this.options);
    await this.onLaunch?.(this.context);
    return this.context.pages()[0] ?? this.context.newPage();
  }

  /** Starts the browser and loads the app. */
  async open(): Promise<Page> {
    const page = await this.launch();
    await page.goto('/');
    return page;
  }

  /** Ends every process of this browser at once, with no chance to save anything. */
  async kill(): Promise<void> {
    const browser = this.context?.browser();
    if (!browser) throw new Error('The profile is not open.');
    const session = await browser.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const gone = new Promise((resolve) => browser.once('disconnected', resolve));
    for (const { id } of processInfo) killProcess(id);
    await gone;
    await this.close();
  }

  async close(): Promise<void> {
    await this.context?.close();
    this.context = undefined;
  }

  async discard(): Promise<void> {
    await this.close();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }
}

function killProcess(id: number) {
  try {
    process.kill(id, 'SIGKILL');
  } catch (error) {
    const alreadyGone = (error as NodeJS.ErrnoException).code === 'ESRCH';
    if (!alreadyGone) throw error;
  }
}
