const fs = require('node:fs');
const path = require('node:path');

const { commandOf, runNode } = require('./project');
const { findOnPath, installWithApt } = require('./systemTools');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const INSTALL_LOCATIONS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  path.join(process.env.PROGRAMFILES ?? '', 'Google/Chrome/Application/chrome.exe'),
];

const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** CHROMIUM_PATH, else a Chromium or Chrome on this machine, else the one that Playwright downloaded. */
function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const downloaded = require('@playwright/test').chromium.executablePath();
  return findOnPath(COMMANDS) ?? [...INSTALL_LOCATIONS, downloaded].find((file) => fs.existsSync(file));
}

function installChromium() {
  console.log('Installing Chromium.');
  if (installWithApt(['chromium', 'fonts-liberation'])) return;
  runNode([commandOf('@playwright/test', 'playwright'), 'install', '--no-shell', 'chromium']);
}

function installChromiumIfMissing() {
  if (!findChromium()) installChromium();
  const found = fs.existsSync(findChromium() ?? '');
  if (!found)
    console.error('No Chromium was found. Install Chromium or Chrome, or set CHROMIUM_PATH to its program file.');
  return found;
}

/** Playwright's launch options, with a fake camera that the page may use or is refused, and any cap on a page's heap. */
function chromiumOptions({ cameraAllowed = true, heapMegabytes = 0 } = {}) {
  const cameraPrompt = `--use-fake-ui-for-media-stream${cameraAllowed ? '' : '=deny'}`;
  const heapCap = heapMegabytes ? [`--js-flags=--max-old-space-size=${heapMegabytes}`] : [];
  const args = [...QUIET_FLAGS, '--use-fake-device-for-media-stream', cameraPrompt, ...heapCap];
  return { executablePath: findChromium(), args };
}

module.exports = { chromiumOptions, installChromiumIfMissing };
