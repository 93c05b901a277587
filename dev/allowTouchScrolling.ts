/**
 * In a browser, Gesture Handler disables touch scrolling of a list that has a
 * drag gesture. This restores it; preview.css exempts the drag handles.
 */
export function allowTouchScrolling(): void {
  new MutationObserver(records => {
    for (const record of records) {
      const element = record.target as HTMLElement;
      if (
        element.style.touchAction === 'none' &&
        getComputedStyle(element).overflowY === 'auto'
      ) {
        element.style.touchAction = 'pan-y';
      }
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
}
