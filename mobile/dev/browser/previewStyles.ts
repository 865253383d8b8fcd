const PREVIEW_CSS = `
  /* Focusing a field while its sheet opens would scroll the sheet's container. */
  [role=dialog] > div { overflow: clip !important }
  /* expo-image ignores skipOnCacheHit here, and would fade art in on mount. */
[data-expoimage] > :only-child img { opacity: 1 !important }
/* A phone's multiline field grows with its text. */
textarea { field-sizing: content }
/* react-native-web ignores thumbColor on a switch that is on. */
  div:has(> input[role=switch]) > div:nth-child(2) { background: #fff !important }
`;

/** Corrects the places where the browser draws differently from a phone. */
export function installPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
}
