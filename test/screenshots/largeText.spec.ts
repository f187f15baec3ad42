import { test } from '../browser/support/fixtures.ts';
import { SCREEN_VISITORS } from '../browser/support/screenVisitors.ts';
import { saveScreenshot } from './saveScreenshot.ts';

const FONT_SCALE = 1.3;
const MAX_SIZE_PX = 48;
const INPUT_RULE = `input, textarea { font-size: ${FONT_SCALE}rem !important; }`;
/** Icons and the numbers on map pins keep their size on a phone. */
const UNSCALED_SELECTOR = '[aria-hidden], .pigeon-overlays *';

/** react-native-web has no font scale, so these rules override each inline size. */
function createScaleRules(property: string): string[] {
  return Array.from(
    { length: MAX_SIZE_PX },
    (_, sizePx) =>
      `[style*="${property}: ${sizePx}px"]:not(${UNSCALED_SELECTOR}) {
        ${property}: ${sizePx * FONT_SCALE}px !important;
      }`,
  );
}

for (const { groupName, visitScreens } of SCREEN_VISITORS) {
  test(`${groupName} screens with 130% text`, async ({ page, server }) => {
    test.slow();
    await page.addInitScript(
      (css) => {
        const styleSheet = new CSSStyleSheet();
        styleSheet.replaceSync(css);
        document.adoptedStyleSheets.push(styleSheet);
      },
      [INPUT_RULE, ...createScaleRules('font-size'), ...createScaleRules('line-height')].join('\n'),
    );

    await visitScreens(page, server, (screenName) =>
      saveScreenshot(page, `large-text-${screenName}`),
    );
  });
}
