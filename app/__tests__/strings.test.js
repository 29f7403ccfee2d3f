import * as ar from '../src/locales/ar';
import * as en from '../src/locales/en';
import { mergeAreas } from '../src/locales/mergeAreas';
import { calledName, matches, nodesIn, textsOf } from './support/sourceScan';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };
const CODE_ARGUMENT = { refuse: 0, refuseWith: 0, Refusal: 0, refuseField: 1, blame: 1 };
// These refuse the operator at a prompt, or a plain request for the WebSocket, and never the app.
const NEVER_IN_THE_APP = /^server\/(cli|backup|db|demo|changes\/routes|config\.js)/;

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const entries = { en: flatten(mergeAreas(en)), ar: flatten(mergeAreas(ar)) };
const pluralStems = new Set(
  entries.en.filter(([key]) => key.endsWith('_one')).map(([key]) => key.replace(PLURAL_SUFFIX, '')),
);
const stemOf = (key) =>
  pluralStems.has(key.replace(PLURAL_SUFFIX, '')) ? key.replace(PLURAL_SUFFIX, '') : key;
const keysOf = (language) => [...new Set(entries[language].map(([key]) => stemOf(key)))];
const keys = keysOf('en');

const appNodes = nodesIn(['app/src']);
const ruleNodes = nodesIn(['core/src', 'server', 'sync/src', 'printing/src']);
const without = (list, others) => list.filter((item) => !others.includes(item));
const textsIn = (nodes) =>
  nodes
    .filter(({ node }) => /^(String|Template)Literal$/.test(node.type))
    .flatMap(({ node }) => textsOf(node));

test('English and Arabic have the same strings', () => {
  expect({ notInArabic: without(keys, keysOf('ar')), notInEnglish: without(keysOf('ar'), keys) }).toEqual({
    notInArabic: [],
    notInEnglish: [],
  });
});

test.each(['en', 'ar'])('every plural has all its forms in %s', (language) => {
  const needed = [...pluralStems].flatMap((stem) => PLURAL_FORMS[language].map((form) => `${stem}_${form}`));
  expect(
    without(
      needed,
      entries[language].map(([key]) => key),
    ),
  ).toEqual([]);
});

test('Arabic strings are in Arabic, and take the same values as the English', () => {
  const english = new Map(entries.en);
  const valuesIn = (text) =>
    without([...new Set(text.match(/(?<={{)\w+/g))], ['count'])
      .sort()
      .join();
  const hasWords = (text) => /[a-z]{3}/.test(text.replace(/{{.*?}}/g, ''));
  const faulty = entries.ar.filter(([key, text]) => {
    const original = english.get(key) ?? english.get(`${stemOf(key)}_other`) ?? text;
    return valuesIn(text) !== valuesIn(original) || (hasWords(text) && !/\p{Script=Arabic}/u.test(text));
  });
  expect(faulty.map(([key]) => key).sort()).toEqual(['auth.productName', 'common.otherLanguage']);
});

test('no error code is translated twice', () => {
  const codes = Object.values(en).flatMap((area) => Object.keys(area.errors ?? {}));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('every string that the app asks for exists', () => {
  const missing = appNodes
    .filter(({ node }) => calledName(node) === 't')
    .flatMap(({ file, node }) => textsOf(node.arguments[0]).map((text) => ({ file, text })))
    .filter(({ text }) => !keys.some((key) => matches(text, key)));
  expect(missing.map(({ file, text }) => `${text} in ${file}`)).toEqual([]);
});

test('every string is used', () => {
  // A template counts only if it names its area, and an error only if some code can raise it.
  const asked = textsIn(appNodes).filter(
    (text) => typeof text === 'string' || /^\^(?!errors)\w+\\\./.test(text.source),
  );
  const words = new Set(textsIn([...appNodes, ...ruleNodes]));
  const isUsed = (key) =>
    asked.some((text) => matches(text, key)) ||
    (key.startsWith('errors.') && words.has(key.slice('errors.'.length)));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test('every refusal and every message of a schema has a translation', () => {
  const codesOf = ({ file, node }) => {
    const name = calledName(node);
    if (Object.hasOwn(CODE_ARGUMENT, name)) return textsOf(node.arguments[CODE_ARGUMENT[name]]);
    const isSchemaFile = /^core\/src\/(records\/|fields|orders\/schemas)/.test(file);
    return isSchemaFile && node.type === 'StringLiteral' && /^[a-z]+(_[a-z]+)+$/.test(node.value)
      ? [node.value]
      : [];
  };
  const untranslated = [...appNodes, ...ruleNodes]
    .filter(({ file }) => !NEVER_IN_THE_APP.test(file))
    .flatMap((found) => codesOf(found).map((code) => ({ code, file: found.file })))
    .filter(
      ({ code }) =>
        !keys.some((key) => key.startsWith('errors.') && matches(code, key.slice('errors.'.length))),
    );
  expect([...new Set(untranslated.map(({ code, file }) => `${code} in ${file}`))]).toEqual([]);
});
