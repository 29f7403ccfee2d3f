import {
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  OnNode,
  OperatorNode,
  ParensNode,
  ReferenceNode,
  SelectionNode,
  TableNode,
  ValueNode,
  WhereNode,
} from 'kysely';
import { currentContext } from '../runtime.js';
import { toSqlName } from './names.js';

export const EVERY_ACCOUNT = Symbol('every account');

const ACCOUNT_COLUMN = ColumnNode.create('account_id');
const EQUALS = OperatorNode.create('=');
const SCOPED_KINDS = new Set(['SelectQueryNode', 'InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode']);
const commonTableName = ({ name }) => name.table.table.identifier.name;
const isAccountColumn = ({ column }) => toSqlName(column.name) === 'account_id';

/**
 * The one place where accounts are kept apart. While a query is turned into SQL, every table that it reads
 * or changes, in joins and subqueries too, gains `account_id = ?`, and every inserted row gains the column.
 */
export const scopedCompiler = (DialectCompiler) =>
  class extends DialectCompiler {
    #accountId;
    #commonTables;

    compileQuery(node, queryId) {
      const { accountId } = currentContext();
      if (!accountId) throw new Error('This query has no account: use inAccount() or acrossAccounts().');
      this.#accountId = accountId === EVERY_ACCOUNT ? null : accountId;
      if (this.#accountId && !SCOPED_KINDS.has(node.kind)) {
        throw new Error('Raw SQL cannot be scoped to an account: use the query builder.');
      }
      this.#commonTables = [];
      return super.compileQuery(node, queryId);
    }

    visitIdentifier(node) {
      super.visitIdentifier({ kind: node.kind, name: toSqlName(node.name) });
    }

    addParameter(value) {
      super.addParameter(typeof value === 'boolean' ? Number(value) : value);
    }

    visitSelectQuery(node) {
      super.visitSelectQuery(this.#filtered(node, node.from?.froms));
    }

    visitUpdateQuery(node) {
      super.visitUpdateQuery(this.#filtered(node, node.table && [node.table, ...(node.from?.froms ?? [])]));
    }

    visitDeleteQuery(node) {
      super.visitDeleteQuery(this.#filtered(node, [...node.from.froms, ...(node.using?.tables ?? [])]));
    }

    // Only after its own body, in which the same name would still mean the real table.
    visitCommonTableExpression(node) {
      super.visitCommonTableExpression(node);
      this.#commonTables.push(commonTableName(node));
    }

    visitJoin(node) {
      if (!this.#accountId) return super.visitJoin(node);
      if (node.joinType !== 'InnerJoin' && node.joinType !== 'LeftJoin') {
        throw new Error('Only inner and left joins can be scoped to an account.');
      }
      return super.visitJoin({ ...node, on: OnNode.create(this.#condition([node.table], node.on.on)) });
    }

    visitInsertQuery(node) {
      if (!this.#accountId) return super.visitInsertQuery(node);
      if (node.columns.some(isAccountColumn)) throw new Error('Leave accountId out: the scope sets it.');
      const columns = [...node.columns, ACCOUNT_COLUMN];
      return super.visitInsertQuery({ ...node, columns, values: this.#withAccountValue(node.values) });
    }

    visitOnConflict(node) {
      const lacksAccount = this.#accountId && node.columns && !node.columns.some(isAccountColumn);
      super.visitOnConflict(lacksAccount ? { ...node, columns: [ACCOUNT_COLUMN, ...node.columns] } : node);
    }

    #withAccountValue(source) {
      const value = ValueNode.create(this.#accountId);
      if (source.kind === 'SelectQueryNode') {
        return { ...source, selections: [...source.selections, SelectionNode.create(value)] };
      }
      const values = source.values.map((row) => ({
        kind: row.kind,
        values: [...row.values, row.kind === 'PrimitiveValueListNode' ? this.#accountId : value],
      }));
      return { kind: source.kind, values };
    }

    #filtered(node, sources) {
      if (!this.#accountId || !sources) return node;
      const ownTables = node.with?.expressions.map(commonTableName);
      const condition = this.#condition(sources, node.where?.where, ownTables);
      return condition ? { ...node, where: WhereNode.create(condition) } : node;
    }

    #condition(sources, ownCondition, ownTables = []) {
      let condition = ownCondition && ParensNode.create(ownCondition);
      for (const source of sources) {
        const table = source.kind === 'AliasNode' ? source.node : source;
        if (table.kind === 'SelectQueryNode') continue;
        if (table.kind !== 'TableNode') throw new Error('A raw table cannot be scoped to an account.');
        const { name } = table.table.identifier;
        if (ownTables.includes(name) || this.#commonTables.includes(name)) continue;
        const named = source === table ? table : TableNode.create(source.alias.name);
        const inAccount = BinaryOperationNode.create(
          ReferenceNode.create(ACCOUNT_COLUMN, named),
          EQUALS,
          ValueNode.create(this.#accountId),
        );
        condition = condition ? AndNode.create(inAccount, condition) : inAccount;
      }
      return condition;
    }
  };
