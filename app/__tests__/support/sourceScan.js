import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, types } from '@babel/core';

const ROOT = path.join(__dirname, '../../..');
const NOT_PRODUCT = /\.test\.js$|(^|\/)testing(\/|\.js$)|^app\/src\/locales\/(en|ar)\//;

/** `{file, node}` for every syntax node of the product's code in these folders. */
export function nodesIn(folders) {
  const found = [];
  const files = folders
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map(
        (file) => `${folder}/${file.replaceAll(path.sep, '/')}`,
      ),
    )
    .filter((file) => file.endsWith('.js') && !NOT_PRODUCT.test(file));
  for (const file of files) {
    const options = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };
    types.traverseFast(parseSync(readFileSync(path.join(ROOT, file), 'utf8'), options), (node) =>
      found.push({ file, node }),
    );
  }
  return found;
}

export const calledName = ({ callee }) => callee?.name ?? callee?.property?.name;

const escaped = (text) => text.replace(/[^\w]/g, '\\$&');

/** What an expression can stand for: strings, and patterns for its templates. */
export function textsOf(node) {
  if (types.isStringLiteral(node)) return [node.value];
  if (types.isTemplateLiteral(node))
    return [new RegExp(`^${node.quasis.map(({ value }) => escaped(value.cooked)).join('.+')}$`)];
  if (types.isConditionalExpression(node)) return [node.consequent, node.alternate].flatMap(textsOf);
  if (types.isLogicalExpression(node)) return [node.left, node.right].flatMap(textsOf);
  if (types.isArrayExpression(node)) return node.elements.flatMap(textsOf);
  return [];
}

export const matches = (text, key) => (typeof text === 'string' ? text === key : text.test(key));
