/** A script for the page that counts in `window.rendered` the components that React runs. */
export const COUNT_RENDERS = `{
  const COMPONENTS = [0, 1, 11, 15];
  const count = (fiber) => {
    let sum = COMPONENTS.includes(fiber.tag) && (!fiber.alternate || fiber.flags & 1) ? 1 : 0;
    if (fiber.child !== fiber.alternate?.child)
      for (let child = fiber.child; child; child = child.sibling) sum += count(child);
    return sum;
  };
  window.rendered = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => (window.rendered += count(root.current)),
  };
}`;

/** How many components a click on a control runs, up to the second frame after it. */
export const rendersOf = (app, id) =>
  app.get(id).evaluate(async (control) => {
    window.rendered = 0;
    control.click();
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    return window.rendered;
  });
