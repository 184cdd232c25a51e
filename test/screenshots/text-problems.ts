/**
 * Runs in the page. Describes each text that shows a raw value, is truncated or is off screen. A
 * text that ends with one of `truncatableNames` may be truncated.
 */
export function findTextProblems(truncatableNames: string[]): string[] {
  const rawValuePatterns = [
    /[0-9a-f]{8}-[0-9a-f]{4}/, // UUID
    /\d{4}-\d\d-\d\d/, // ISO date
    /\b[a-z]+_[a-z]+\b/, // enum value or error code
    /^[a-z]+(\.\w+)+$/, // catalogue key
    /{{|\[object |\b(undefined|null|NaN)\b/,
  ];
  const emailPattern = /\S+@\S+/g;
  const widthTolerancePx = 1;
  // The glyphs of an untruncated text can be taller than its line.
  const heightTolerancePx = 8;

  function hasRawValue({ innerText }: HTMLElement): boolean {
    // The e-mail address of a test user contains a UUID.
    const text = innerText.replace(emailPattern, '');
    return rawValuePatterns.some((pattern) => pattern.test(text));
  }

  function isTruncated(element: HTMLElement): boolean {
    const isOverflowing =
      element.scrollWidth > element.clientWidth + widthTolerancePx ||
      element.scrollHeight > element.clientHeight + heightTolerancePx;
    return isOverflowing && !truncatableNames.some((name) => element.innerText.endsWith(name));
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function isOffScreen(element: HTMLElement): boolean {
    const { left, right } = element.getBoundingClientRect();
    return (left < 0 || right > innerWidth) && !isInHorizontalScroller(element);
  }

  function findProblem(element: HTMLElement): string | null {
    if (hasRawValue(element)) return 'raw value';
    if (isTruncated(element)) return 'truncated';
    return isOffScreen(element) ? 'off screen' : null;
  }

  // An inactive tab stays rendered behind the active one, and a map marker can be anywhere.
  const ignoredSelector = '[aria-hidden="true"], [data-testid="map"]';
  // react-native-web sets `dir` on each outermost `Text`.
  return [...document.querySelectorAll<HTMLElement>('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest(ignoredSelector))
    .flatMap((element) => {
      const problem = findProblem(element);
      return problem ? `${problem}: ${element.innerText}` : [];
    });
}
