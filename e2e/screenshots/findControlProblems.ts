import type { Page } from "@playwright/test";

/** Describes each visible control that has no name, no role, or a target under 44 pt. */
export function findControlProblems(page: Page): Promise<string[]> {
  return page
    .locator(
      'button, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="slider"], [tabindex="0"]',
    )
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls.flatMap(control => {
        const {
          offsetWidth,
          offsetHeight,
          innerText,
          role,
          ariaLabel,
          tagName,
        } = control as HTMLElement;
        const name = ariaLabel || innerText.trim();
        const isSmall =
          role !== "link" && Math.min(offsetWidth, offsetHeight) < 44;
        return [
          !name && `${role} has no name`,
          !role && tagName === "DIV" && `"${name}" has no role`,
          isSmall && `"${name}" is ${offsetWidth} × ${offsetHeight} pt`,
        ].filter(problem => problem !== false);
      }),
    );
}
