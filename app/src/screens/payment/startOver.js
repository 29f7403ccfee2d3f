/** Leaves the tabs as they were, with at most one page on top, so that Back never returns to a paid order's cart. */
export function startOver(navigation, name, params) {
  const [tabs] = navigation.getState().routes;
  const routes = name ? [tabs, { name, params }] : [tabs];
  navigation.reset({ index: routes.length - 1, routes });
}
