import type { Page } from "@playwright/test";

type Fiber = {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
};

/**
 * Imitates a phone's font scale, which a browser lacks. It reads each text's limit from React,
 * because react-native-web drops `maxFontSizeMultiplier`. Icons keep their size.
 */
export function applyFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")];
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes("SourceSerif") || element.dataset.scaled) {
        continue;
      }
      let limit = scale;
      const ownFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber")
      )?.[1];
      // The walk ends at the next DOM element, whose fiber has a string type.
      for (
        let fiber = ownFiber?.return;
        fiber && typeof fiber.type !== "string";
        fiber = fiber.return
      ) {
        const props = fiber.memoizedProps;
        limit = Math.min(
          limit,
          props?.allowFontScaling === false ? 1 : (props?.maxFontSizeMultiplier ?? limit)
        );
      }
      element.dataset.scaled = "true";
      element.style.fontSize = `${Number.parseFloat(fontSize) * limit}px`;
      element.style.lineHeight = `${Number.parseFloat(lineHeight) * limit}px`;
    }
  }, fontScale);
}
