import html2canvas from 'html2canvas-pro';

import type { SharingService } from '../../src/services/sharing';

const PHONE_PIXEL_RATIO = 3;

/** Downloads the image that a phone would offer in its share sheet. */
export const browserSharing: SharingService = {
  async shareView(view) {
    const element = view as unknown as HTMLElement;
    const canvas = await html2canvas(element, { scale: PHONE_PIXEL_RATIO, logging: false });
    const link = document.createElement('a');
    link.href = canvas.toDataURL('image/jpeg');
    link.download = 'tidytuft.jpg';
    link.click();
  },
};
