import { id } from '@cloud-pos/core/fields';
import * as z from 'zod';
import { PEOPLE_AND_TERMINALS } from '../http/rules.js';
import { recordRoutes } from '../records/recordRoutes.js';
import { categories, items, modifierGroups, taxRates } from './catalogue.js';
import { loadMenu } from './load.js';
import { promotions } from './promotions.js';
import { addSampleMenu } from './sample.js';
import { listStations } from './stations.js';

export function routes(app) {
  for (const kind of [taxRates, categories, items, modifierGroups, promotions]) recordRoutes(app, kind);

  app.get(
    '/branches/:id/menu',
    {
      rule: { right: 'menu.view', callers: PEOPLE_AND_TERMINALS },
      schema: { summary: 'Everything that a terminal in this branch needs in order to sell' },
    },
    ({ params }) => loadMenu(params.id),
  );

  app.get(
    '/stations',
    {
      rule: { right: 'menu.view' },
      schema: {
        summary: 'List the stations that items go to',
        querystring: z.object({ brandId: id.optional() }),
      },
    },
    ({ caller, query }) => listStations(caller, query),
  );

  app.post(
    '/branches/:id/sample-menu',
    {
      rule: { right: 'menu.edit' },
      schema: {
        summary: "Add a sample menu in the branch's currency",
        body: z.object({ taxRateId: id.nullish() }).nullish(),
      },
    },
    async ({ caller, params, body }) => {
      await addSampleMenu(caller, params.id, body);
      return loadMenu(params.id);
    },
  );
}
