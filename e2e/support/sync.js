export const offlineBanner = (till, count) =>
  till.button('sync.banner', {
    state: till.t('sync.states.offline'),
    waiting: till.t('sync.count', { count }),
  });

/** Resolves once the app could start without the server. */
export const waitForInstall = (till) =>
  till.page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

export async function cutConnection(till) {
  await waitForInstall(till);
  await till.setOffline(true);
}
