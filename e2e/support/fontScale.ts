import type { Page } from '@playwright/test';

type ScalingProps = {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
};
type Fiber = { return: Fiber | null; memoizedProps: ScalingProps | null; stateNode: unknown };

const BUNDLE_URL_PATTERN = /\/index(\.ts\.bundle|-\w+\.js)/;
/** React Native for Web reports this constant in its window dimensions. */
const FONT_SCALE_CONSTANT = 'fontScale: 1,';

/** Runs in the page. Scales each text as a phone would, from the props of its component. */
function scaleTexts(fontScale: number): void {
  const SHRINK_STEP = 0.05;
  const TEXT_SELECTOR = '[style*="font-size"]';
  const SCALED_TEXT_RULE = `[data-is-scaled] {
    font-size: calc(var(--font-size) * var(--font-scale)) !important;
    line-height: calc(var(--line-height) * var(--font-scale)) !important;
  }`;

  /** The DOM has none of these props, so they are read from the components above `element`. */
  function getScalingProps(element: HTMLElement): ScalingProps {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = fiberKey ? (Reflect.get(element, fiberKey) as Fiber).return : null;
    let props: ScalingProps = {};
    while (fiber && !(fiber.stateNode instanceof Element)) {
      props = { ...fiber.memoizedProps, ...props };
      fiber = fiber.return;
    }
    // A nested text inherits from the text around it.
    return element.matches('span')
      ? { ...getScalingProps(element.parentElement!), ...props }
      : props;
  }

  function isOverflowing(element: HTMLElement): boolean {
    const { scrollWidth, clientWidth, scrollHeight, clientHeight, style } = element;
    return scrollWidth > clientWidth || scrollHeight > clientHeight + parseFloat(style.fontSize);
  }

  function scaleText(element: HTMLElement): void {
    const { style, dataset } = element;
    const props = getScalingProps(element);
    if (props.allowFontScaling === false) {
      return;
    }
    let scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    dataset.isScaled = 'true';
    style.setProperty('--font-size', style.fontSize);
    style.setProperty('--line-height', style.lineHeight || 'normal');
    style.setProperty('--font-scale', String(scale));
    while (props.adjustsFontSizeToFit && scale > 1 && isOverflowing(element)) {
      scale = Math.max(scale - SHRINK_STEP, 1);
      style.setProperty('--font-scale', String(scale));
    }
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(SCALED_TEXT_RULE);
  document.adoptedStyleSheets.push(styleSheet);
  const observer = new MutationObserver((mutations) => {
    // An animation changes the style of a view on every frame.
    if (
      mutations.some(
        ({ type, target }) => type !== 'attributes' || (target as Element).matches(TEXT_SELECTOR),
      )
    ) {
      document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleText);
    }
    // Discards the mutations that `scaleText` made.
    observer.takeRecords();
  });
  observer.observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['style'],
  });
}

/** Emulates a phone's font size setting, which a browser lacks. Call it before the page loads. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleTexts, fontScale);
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (!bundle.includes(FONT_SCALE_CONSTANT)) {
      throw new Error(`The bundle at ${response.url()} has no "${FONT_SCALE_CONSTANT}"`);
    }
    const body = bundle.replaceAll(FONT_SCALE_CONSTANT, `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });
}
