import { id } from '@cloud-pos/core/fields';
import { accountName, LEDGER_WORDS } from '@cloud-pos/core/ledgerWords';
import { refuseField } from '@cloud-pos/core/refusal';
import { dayCount } from '@cloud-pos/core/reportPeriods';
import { amountCell, sendCsv, valueCell } from '../reports/csv.js';
import { reportQuery, scopeOf } from '../reports/scope.js';
import { runReport } from '../reports/thread.js';

const MAX_DAYS = 366;

const journalRows = (entries, { name, currency }, language) => [
  LEDGER_WORDS[language].journalColumns,
  ...entries.flatMap(({ day, lines }) =>
    lines.map(({ account, debit, credit }) => [
      ...[valueCell(day), name, account, accountName(account, language)],
      ...[amountCell(debit, currency), amountCell(credit, currency), currency],
    ]),
  ),
];

export function routes(app) {
  app.get(
    '/accounting/journal',
    {
      rule: { right: 'accounting.export' },
      schema: {
        summary: "A branch's journal: one balanced entry per business day",
        querystring: reportQuery.extend({ branchId: id }),
      },
    },
    async ({ caller, query }, reply) => {
      const { branches, from, to } = await scopeOf(caller, query);
      if (dayCount(from, to) > MAX_DAYS)
        refuseField('to', 'too_many_days', `The journal covers at most ${MAX_DAYS} days at a time.`);
      const [branch] = branches;
      const data = await runReport('journal', { branchId: branch.id, from, to });
      if (query.format === 'json') return { from, to, currency: branch.currency, data, next: null };
      return sendCsv(reply, `journal-${from}-${to}`, journalRows(data, branch, query.lang));
    },
  );
}
