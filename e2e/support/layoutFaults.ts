/** Runs in the page, so it uses nothing outside itself. Judges the top dialog, or else the screen. */
export function findLayoutFaults(): string[] {
  const CONTROLS =
    "input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]";
  const SLACK = 1.5;
  const TARGET = 44;
  const LEAST_ROOM = 120;
  const SHORT_WORD = /(?<!\S)[\p{Script=Latin}\d:.,]{2,10}(?!\S)/gu;

  const layer =
    [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
  const shown = (selector) =>
    [...layer.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ opacityProperty: true }),
    );
  const controls = shown(CONTROLS);
  const texts = shown("[dir]:not([dir] *, input, textarea)").filter(
    ({ textContent }) => textContent.trim(),
  );

  const faults = new Set<string>();
  const nameOf = (element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const report = (fault, ...elements) =>
    faults.add(`${fault}: ${elements.map(nameOf).join(" and ")}`);

  // The part that is in view. Being cut off is a fault unless scrolling reveals the rest.
  function visibleBox(element) {
    const box = element.getBoundingClientRect().toJSON();
    for (const [overflow, start, end] of [
      ["overflowX", "left", "right"],
      ["overflowY", "top", "bottom"],
    ]) {
      let scrolls = false;
      for (let outer = element; outer !== layer;) {
        outer = outer.parentElement;
        const kind = getComputedStyle(outer)[overflow];
        if (kind === "visible" && outer !== layer) continue;
        scrolls ||= kind === "auto" || kind === "scroll";
        const edge = outer.getBoundingClientRect();
        const lost = Math.max(edge[start] - box[start], box[end] - edge[end]);
        if (lost > SLACK && !scrolls) report("clipped", element);
        box[start] = Math.max(box[start], edge[start]);
        box[end] = Math.min(box[end], edge[end]);
      }
    }
    return box;
  }

  // Toasts are meant to cover something, and decorations such as counts on icons to touch.
  const placed = [...new Set([...texts, ...controls])]
    .filter((element) => !element.closest("[data-testid^=toast]"))
    .map((element) => ({ element, box: visibleBox(element) }));
  for (const [place, { element: one, box: a }] of placed.entries()) {
    for (const { element: other, box: b } of placed.slice(place + 1)) {
      const shared = Math.min(
        Math.min(a.right, b.right) - Math.max(a.left, b.left),
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
      );
      if (shared > 4 && !one.contains(other) && !other.contains(one))
        report("overlap", one, other);
    }
  }

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < TARGET - 0.5) report("small target", control);
  }

  for (const text of texts) {
    const fontSize = Number.parseFloat(getComputedStyle(text).fontSize);
    const shortened = text.scrollWidth > text.clientWidth + SLACK;
    if (shortened && text.clientWidth < 3 * fontSize) report("squeezed", text);
    for (const node of text.childNodes) {
      for (const word of node.nodeValue?.matchAll(SHORT_WORD) ?? []) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (range.getBoundingClientRect().height > 2 * fontSize)
          report(`broken at ${word[0]}`, text);
      }
    }
  }

  for (const area of shown("div")) {
    const cramped =
      area.clientHeight < LEAST_ROOM &&
      area.scrollHeight > area.clientHeight + SLACK;
    if (cramped && /auto|scroll/.test(getComputedStyle(area).overflowY))
      report("no room", area);
  }

  return [...faults];
}
