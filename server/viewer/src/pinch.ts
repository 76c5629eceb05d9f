import type {View} from './view';

const SMALLEST_CHANGE = 0.04;

/** Two fingers zoom the document, which is then drawn sharp, in place of magnifying the whole frame. */
export function onPinch(surface: HTMLElement, zoom: View['zoom']): void {
  let lastSpread = 0;
  function follow(event: TouchEvent): void {
    const [one, other] = event.touches;
    if (!one || !other) {
      return;
    }
    event.preventDefault();
    const spread = Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY);
    if (event.type === 'touchstart') {
      lastSpread = spread;
    } else if (Math.abs(spread / lastSpread - 1) > SMALLEST_CHANGE) {
      zoom(spread / lastSpread, {
        x: (one.clientX + other.clientX) / 2,
        y: (one.clientY + other.clientY) / 2,
      });
      lastSpread = spread;
    }
  }
  surface.addEventListener('touchstart', follow, {passive: false});
  surface.addEventListener('touchmove', follow, {passive: false});
}
