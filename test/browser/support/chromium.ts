import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** In every test, these start a renderer process for the popups of the address bar. */
const OMNIBOX_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
/** Chromium reads only the last --disable-features, so it must repeat those of Playwright. */
const PLAYWRIGHT_DISABLED_FEATURES = [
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
  'ThirdPartyStoragePartitioning',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');

  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...OMNIBOX_FEATURES].join()}`,
    ],
  };
}
