import { loadLocale } from './load-locale';
import { en } from './locales/en';
import { es } from './locales/es';
import { pt } from './locales/pt';

const plain = (texts) => texts.map((text) => text.replaceAll('\u00a0', ' '));

test.each([
  ['pt', 'R$', ['R$ 7.986,00', '−R$ 0,01', '41,2%', '300 L', '10/03/2026', 'Março de 2026']],
  ['es', '$', ['$ 7.986,00', '−$ 0,01', '41,2%', '300 L', '10/03/2026', 'Marzo de 2026']],
  ['en', 'none', ['7,986.00', '−0.01', '41.2%', '300 L', 'Mar 10, 2026', 'March 2026']],
])('%s with the label %s', async (language, currency, expected) => {
  const { format } = await loadLocale(language, currency);
  expect(
    plain([
      format.money(798_600),
      format.money(-1),
      format.percent(41.2),
      format.litres(300),
      format.day('2026-03-10'),
      format.period('2026-03'),
    ]),
  ).toEqual(expected);
});

test('an unknown figure is a dash, and zero has no sign', async () => {
  const { format } = await loadLocale('pt', 'R$');
  expect(plain([undefined, NaN, Infinity, -0, -0.1].map(format.money))).toEqual([
    '—',
    '—',
    '—',
    'R$ 0,00',
    'R$ 0,00',
  ]);
});

test('every translation fills in the same values', () => {
  const valuesIn = (texts) =>
    Object.fromEntries(
      Object.entries(texts).map(([key, text]) => [
        key,
        typeof text === 'string' ? (text.match(/{{\w+}}/g) ?? []).sort() : valuesIn(text),
      ]),
    );
  expect(valuesIn(en)).toEqual(valuesIn(pt));
  expect(valuesIn(pt)).toMatchObject(valuesIn(es));
});

test('a text missing in Spanish shows in Portuguese', async () => {
  jest.replaceProperty(es, 'tab', { home: 'Inicio' });
  const { t } = await loadLocale('es', 'R$');
  expect([t('tab.home'), t('tab.tires')]).toEqual(['Inicio', 'Pneus']);
  jest.restoreAllMocks();
});

test('plurals work on Hermes, which has no Intl.PluralRules', async () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const { t } = await loadLocale('pt', 'R$');
  const counted = [0, 1, 2].map((count) => t('trips.count', { count }));
  Object.assign(Intl, { PluralRules });
  expect(counted).toEqual(['Nenhuma viagem', '1 viagem', '2 viagens']);
});

test.each(['Grãos & Cia <Sul>', '$t(tab.home)', '{{count}}', "$& $'"])(
  'the text %s goes into a message as typed',
  async (fireNumber) => {
    expect((await loadLocale('pt', 'R$')).t('tire.title', { fireNumber })).toBe(`Pneu ${fireNumber}`);
  },
);
