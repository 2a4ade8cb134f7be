/** Runs in the page. Lists what is clipped, too small to tap, unnamed or not finished on the screen in front. */
export function auditScreen() {
  const problems = [];
  const inFront = [...document.querySelectorAll('#root *')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );
  const nameOf = (element) => (element.getAttribute('aria-label') ?? element.textContent).slice(0, 60);

  for (const control of inFront.filter((element) =>
    element.matches('button, input, select, [role=button], [role=tab], [role=radio], [role=switch]'),
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (width < 47.5 || height < 47.5) problems.push(`small target, ${width}×${height}: ${nameOf(control)}`);
    if (!/[\p{L}\p{N}$]/u.test(nameOf(control))) problems.push(`no label: ${control.dataset.testid}`);
  }

  for (const element of inFront.filter((candidate) => candidate.tagName !== 'OPTION')) {
    for (const node of [...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
      if (/NaN|Infinity|undefined|null|\{\{|[−-]\D*0[.,]00(?!\d)|^[a-z]+\.[a-zA-Z.]+$/.test(node.data))
        problems.push(`unfinished text: ${node.data}`);
      const box = element.getBoundingClientRect();
      // An amount, whose spaces do not break, counts as one word.
      for (const word of node.data.matchAll(/[^ \n/–-]+/g)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lines = new Set([...range.getClientRects()].map(({ bottom }) => Math.round(bottom / 8)));
        const { left, right } = range.getBoundingClientRect();
        const endsInDots = getComputedStyle(element).textOverflow === 'ellipsis';
        if (lines.size > 1) problems.push(`broken word: ${word[0]}`);
        else if (!endsInDots && (left < 0 || right > Math.min(innerWidth, box.right + 1)))
          problems.push(`clipped: ${word[0]}`);
      }
    }
  }
  return problems;
}
