/** Each page of a PDF: its size, and the color and length of each stroked straight line, in inches. */
export async function measurePdf(bytes) {
  const { getDocument, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { fnArray, argsArray } = await page.getOperatorList();
    const [lines, saved] = [[], []];
    let state = { matrix: [1, 0, 0, 1, 0, 0], color: '0,0,0' };
    let path = [];
    fnArray.forEach((op, i) => {
      const args = argsArray[i];
      if (op === OPS.save) saved.push(state);
      if (op === OPS.restore) state = saved.pop();
      if (op === OPS.transform) state = { ...state, matrix: Util.transform(state.matrix, args) };
      if (op === OPS.setStrokeRGBColor) state = { ...state, color: args.join() };
      if (op === OPS.constructPath) path = args[1];
      if (op === OPS.stroke && path.length === 4) {
        const [from, to] = [path.slice(0, 2), path.slice(2)].map((point) =>
          Util.applyTransform(point, state.matrix),
        );
        lines.push({
          color: state.color,
          length: Math.hypot(to[0] - from[0], to[1] - from[1]) / 72,
        });
      }
    });
    const { items } = await page.getTextContent();
    pages.push({ width: page.view[2] / 72, lines, text: items.map(({ str }) => str).join('') });
  }
  return pages;
}
