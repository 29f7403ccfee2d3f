const dayFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** The branch's sales report for the days around today, so that a test may run across the day's end. */
export const recentSales = ({ owner, branch }) =>
  owner.get(`/reports/sales?branchId=${branch.id}&from=${dayFromNow(-2)}&to=${dayFromNow(2)}`);
