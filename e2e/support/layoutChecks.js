// Functions for `page.evaluate`. Each returns a description of every fault on the screen that is showing.

/** Finds text that is cut short, broken inside a word, or wider than its container. */
const findTextFaults = () => {
  const isWordBroken = (textNode) =>
    [...textNode.data.matchAll(/[^ \n\-–/]+/g)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const rects = [...range.getClientRects()].filter(({ width }) => width > 1);
      return rects.some(({ top }) => Math.abs(top - rects[0].top) > rects[0].height / 2);
    });

  const isOutsideContainer = (element) => {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return false;
      const bounds = parent.getBoundingClientRect();
      if (bounds.width > 0 && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
    }
    return false;
  };

  // scrollWidth is rounded, and a fraction of a pixel is enough to bring an ellipsis.
  const hasEllipsis = (element) => {
    const range = new Range();
    range.selectNodeContents(element);
    const excess = range.getBoundingClientRect().width - element.getBoundingClientRect().width;
    return getComputedStyle(element).whiteSpace === 'nowrap' && excess > 0.05;
  };

  const describeFault = (element) => {
    if (hasEllipsis(element)) return 'truncated';
    if (element.scrollHeight > element.clientHeight + 8) return 'truncated';
    if (isWordBroken(element.firstChild)) return 'broken word';
    return isOutsideContainer(element) ? 'overflowing' : null;
  };

  return [...document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *)')]
    .filter((element) => element.firstChild instanceof Text && /[\p{L}\p{N}]/u.test(element.textContent))
    .filter((element) => element.checkVisibility() && describeFault(element))
    .map((element) => `${describeFault(element)}: ${element.textContent}`);
};

/** Finds controls smaller than `minSize`. A switch is the platform's own, and the area around it toggles it. */
const findSmallTargets = (minSize) =>
  [...document.querySelectorAll('input:not([role="switch"]), [role="button"], [role="tab"], [role="radio"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      (element) =>
        `${element.offsetWidth}x${element.offsetHeight}: ${element.ariaLabel ?? element.innerText}`,
    );

module.exports = { findSmallTargets, findTextFaults };
