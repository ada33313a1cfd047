import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];
const MAC_APPS = [
  'Applications/Chromium.app/Contents/MacOS/Chromium',
  'Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_APPS = ['Chromium/Application/chrome.exe', 'Google/Chrome/Application/chrome.exe'];

const DISABLED_FEATURES = [
  // The address bar's popups cost a second of processor time in each new context, seen or not.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Playwright disables these, but Chromium reads only the last such list.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

/** Options for `browser.newContext`. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
};

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '', LOCALAPPDATA, PROGRAMFILES } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(
      `Chromium is missing: CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`,
    );
  }
  const found = [
    ...within(PATH.split(delimiter), COMMANDS),
    ...within(['/', homedir()], MAC_APPS),
    ...within([LOCALAPPDATA, PROGRAMFILES, process.env['PROGRAMFILES(X86)']], WINDOWS_APPS),
  ].find(existsSync);
  if (found) return found;
  throw new Error(
    'Chromium is missing, and the browser tests need it. Install Chromium or Google Chrome, ' +
      'or set CHROMIUM_PATH to its executable. "npm run test:unit" runs without it.',
  );
}

function within(folders, files) {
  return files.flatMap((file) => folders.filter(Boolean).map((folder) => join(folder, file)));
}

/** Options for `chromium.launch`. */
export function launchOptions() {
  const args = ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES}`];
  return { executablePath: findChromium(), args };
}
