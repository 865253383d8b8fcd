import { Dimensions } from 'react-native';

type TextProps = { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input:not([type=time]), textarea';
const FONT_SCALE_CSS = `
[data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important }
`;

/** react-native-web drops the scaling props before the DOM, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function setScaledSizes(element: HTMLElement, fontScale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale = Math.min(fontScale, getMaxFontScale(element));
  element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
  element.style.setProperty('--line-height', `calc(${lineHeight} * ${scale})`);
}

/** Simulates a phone's text size. A `fontscalechange` event on `window` sets it in `detail`. */
export function installFontScale(): void {
  let fontScale = 1;

  function scaleAllText(): void {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
    for (const element of elements) element.toggleAttribute('data-scaled', false);
    if (fontScale === 1) return;
    for (const element of elements) setScaledSizes(element, fontScale);
    for (const element of elements) element.toggleAttribute('data-scaled', true);
  }

  const observer = new MutationObserver(scaleAllText);
  const style = document.createElement('style');
  style.textContent = FONT_SCALE_CSS;
  document.head.append(style);

  // Subscribed before any component, so `useWindowDimensions` receives the changed object.
  Dimensions.addEventListener('change', (dimensions: { window: { fontScale: number } }) => {
    dimensions.window.fontScale = fontScale;
  });

  window.addEventListener('fontscalechange', (event) => {
    const nextFontScale = (event as CustomEvent<number>).detail;
    if (nextFontScale === fontScale) return;
    fontScale = nextFontScale;
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    scaleAllText();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
