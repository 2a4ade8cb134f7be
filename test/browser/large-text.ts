// A browser has no switch for a phone's large-text setting, so its two effects are made by hand.

/** Makes the app believe that the setting is on. react-native-web always reports a font scale of 1. */
export function reportFontScale(page, scale) {
  return page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`),
    });
  });
}

/** Runs in the page, for each screen, since a screen's styles arrive with its code. */
export function enlargeText(scale) {
  document.querySelector('#large-text')?.remove();
  const rules = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule.selectorText?.startsWith('.r-') && rule.style.fontSize);
  // Tab labels keep their size on a phone too.
  const textContent = rules
    .map(
      (rule) =>
        `${rule.selectorText}:not([role=tab] *) { font-size: calc(${rule.style.fontSize} * ${scale}) }`,
    )
    .join('');
  document.head.append(Object.assign(document.createElement('style'), { id: 'large-text', textContent }));
}
