import { api } from './api';
import { queryClient } from './queryClient';
import { refreshSession } from './session/refresh';

async function listAll(route, params) {
  const { data, next } = (await api.get(route, { params })).data;
  return next ? [...data, ...(await listAll(route, { ...params, cursor: next }))] : data;
}

/** `{missing, hasCashier, brands, branches}`. The server says which steps remain, so set-up resumes anywhere. */
export const setupQuery = {
  queryKey: ['accountSetup'],
  async queryFn() {
    const [{ onboarding }, brands, branches] = await Promise.all([
      refreshSession(),
      listAll('/brands'),
      listAll('/branches'),
    ]);
    return { ...onboarding, brands, branches };
  },
};

// Reloads after a failure too, since a step whose answer was lost may have been saved.
const step = (save) => (values) => save(values).finally(() => queryClient.fetchQuery(setupQuery));

export const addBrand = step((brand) => api.post('/brands', brand));
export const addBranch = step((branch) => api.post('/branches', branch));
export const addTaxRate = step(async ({ branch, ...taxRate }) => {
  const { id } = (await api.post('/tax-rates', taxRate)).data;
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
