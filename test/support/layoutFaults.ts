/** Runs in the page. Lists whatever is too small, clipped, overlapped or out of reach. */
export function layoutFaults(insets) {
  const faults = [];
  const root = document.querySelector('[aria-modal]') ?? document.getElementById('root');
  const nameOf = (element) => element.dataset.testid ?? element.textContent.slice(0, 30);
  const ancestorsOf = (element) =>
    element ? [element, ...ancestorsOf(element.parentElement)] : [];
  const scrolls = (element, axis) => getComputedStyle(element)[`overflow${axis}`] === 'auto';

  const lines = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const owner = walker.currentNode.parentElement;
    const text = walker.currentNode.data;
    if (!text.trim() || !owner.checkVisibility() || owner.closest('[data-testid=toast]')) continue;
    const range = new Range();
    range.setStart(walker.currentNode, text.search(/\S/));
    range.setEnd(walker.currentNode, text.trimEnd().length);
    for (const { index, 0: length } of text.matchAll(/\d'?-\d/g)) {
      const joint = new Range();
      joint.setStart(walker.currentNode, index);
      joint.setEnd(walker.currentNode, index + length.length);
      if (joint.getClientRects().length > 1) faults.push(`broken at its hyphen: ${text}`);
    }
    const ancestors = ancestorsOf(owner);
    const holder =
      owner.closest(
        'button, [role=radio], [role=checkbox], [role=tab], [role=row], [role=group], svg',
      ) ?? root;
    const bounds = holder.getBoundingClientRect();
    const size = parseFloat(getComputedStyle(owner).fontSize);
    for (const line of range.getClientRects()) {
      if (line.width < size * 0.3) continue;
      // A line's box has some air around its glyphs, and may end in a space.
      const ink = {
        left: line.left + 1,
        right: line.right - size * 0.3,
        top: line.top + line.height * 0.2,
        bottom: line.bottom - line.height * 0.2,
      };
      if (
        getComputedStyle(owner).textOverflow === 'ellipsis' &&
        owner.scrollWidth > owner.clientWidth
      )
        break;
      if (
        ink.left < bounds.left ||
        ink.right > bounds.right ||
        (holder !== root && (ink.top < bounds.top || ink.bottom > bounds.bottom))
      ) {
        faults.push(`clipped: ${text}`);
      }
      for (const frame of ancestors.filter((element) => scrolls(element, 'Y'))) {
        const { top, bottom } = frame.getBoundingClientRect();
        Object.assign(ink, { top: Math.max(ink.top, top), bottom: Math.min(ink.bottom, bottom) });
      }
      if (ink.bottom > ink.top) lines.push({ ...ink, text });
    }
  }
  lines.forEach((a, i) => {
    if (a.top < insets.top || a.bottom > innerHeight - insets.bottom)
      faults.push(`under a system bar: ${a.text}`);
    const b = lines
      .slice(i + 1)
      .find(
        (other) =>
          a.left < other.right &&
          other.left < a.right &&
          a.top < other.bottom &&
          other.top < a.bottom,
      );
    if (b) faults.push(`overlap: ${a.text} / ${b.text}`);
  });

  const visible = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  for (const result of visible('button [data-testid$=-main]')) {
    const size = parseFloat(getComputedStyle(result).fontSize);
    if (result.textContent !== '—' && (size < 40 || result.offsetHeight > size * 1.5))
      faults.push(`result small or broken: ${nameOf(result)}`);
  }

  for (const control of visible('button, input, [role=radio], [role=checkbox], [role=tab]')) {
    const frames = ancestorsOf(control).filter((element) => scrolls(element, 'Y'));
    const before = frames.map((frame) => frame.scrollTop);
    const middleOf = (element) =>
      element.getBoundingClientRect().top + element.getBoundingClientRect().height / 2;
    for (const frame of frames) frame.scrollTop += middleOf(control) - middleOf(frame);
    const { left, width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.9) faults.push(`small target: ${nameOf(control)}`);
    const hit = document.elementFromPoint(left + width / 2, middleOf(control));
    const reached =
      control.contains(hit) || (control.ariaDisabled === 'true' && hit?.contains(control));
    if (!reached || middleOf(control) > innerHeight - insets.bottom)
      faults.push(`out of reach: ${nameOf(control)}`);
    frames.forEach((frame, i) => (frame.scrollTop = before[i]));
  }
  return faults;
}
