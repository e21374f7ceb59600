import { i18n } from '.';

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [0, 1, 2].map((count) => i18n.t('totals.currentPeriod', { count }));

  expect(texts).toEqual([
    'This period · ends today',
    'This period · 1 day left',
    'This period · 2 days left',
  ]);
});

test.each(['{{amount}}', '$t(common.save)', '$& $1', '<b>Rex</b>'])(
  'the name %s is inserted as text',
  (name) => {
    expect(i18n.t('dogEditor.delete.title', { name })).toBe(`Delete ${name}?`);
  },
);

test('a name that looks like a later placeholder is inserted as text', () => {
  expect(i18n.t('common.pair', { first: '{{second}}', second: 'Today' })).toBe(
    '{{second}} · Today',
  );
});
