import { api } from './api';
import { queryClient } from './queryClient';
import { refreshSession } from './session/refresh';

async function listAll(route, params) {
  const { data, next } = (await api.get(route, { params })).data;
  return next ? [...data, ...(await listAll(route, { ...params, cursor: next }))] : data;
}

/**
 * `{missing, hasCashier, brands, branches, taxRates, terminals}`.
 * The server says which steps remain, so set-up resumes anywhere.
 */
export const setupQuery = {
  queryKey: ['accountSetup'],
  async queryFn() {
    const [{ onboarding }, brands, branches, taxRates, terminals] = await Promise.all([
      refreshSession(),
      listAll('/brands'),
      listAll('/branches'),
      listAll('/tax-rates'),
      listAll('/terminals'),
    ]);
    return { ...onboarding, brands, branches, taxRates, terminals };
  },
};

// Reloads after a failure too, since a step whose answer was lost may have been saved.
const step = (save) => (values) => save(values).finally(() => queryClient.fetchQuery(setupQuery));

/** `saved` is the record of a step that the owner has come back to. */
const store = async (route, saved, { id, ...values }) =>
  (await (saved ? api.patch(`${route}/${saved.id}`, values) : api.post(route, { id, ...values }))).data;

export const setFirstBrand = step(({ saved, ...brand }) => store('/brands', saved, brand));
export const setFirstBranch = step(async ({ saved, ...branch }) => {
  if (!saved || saved.currency === branch.currency) return store('/branches', saved, branch);
  // A branch keeps its currency. This one has no menu yet, so another takes its place.
  await api.post('/branches', { ...branch, taxRateIds: saved.taxRateIds });
  return api.delete(`/branches/${saved.id}`);
});
export const setFirstTaxRate = step(async ({ saved, branch, ...taxRate }) => {
  const { id } = await store('/tax-rates', saved, taxRate);
  await api.patch(`/branches/${branch.id}`, { taxRateIds: [id] });
});
export const setOwnerPin = step(({ pin, name }) => api.put('/account/pin', { pin, name }));
export const addCashier = step((cashier) => api.post('/staff', { ...cashier, role: 'cashier' }));

const firstTaxRateId = async () => (await listAll('/tax-rates'))[0]?.id;

export const addSampleMenu = step(async (branch) =>
  api.post(`/branches/${branch.id}/sample-menu`, { taxRateId: await firstTaxRateId() }),
);

export const addFirstItem = step(async ({ branch: { brandId }, category: name, ...item }) => {
  const categories = await listAll('/categories', { brandId });
  const category =
    categories.find((known) => known.name === name) ??
    (await api.post('/categories', { brandId, name })).data;
  await api.post('/items', { ...item, categoryId: category.id, taxRateId: await firstTaxRateId() });
});
